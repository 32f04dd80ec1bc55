import { useRoute } from '@react-navigation/native';

type Params = ReactNavigation.RootParamList;

/** This screen's parameters. Those from a link are unchecked text. */
export const useParams = <Name extends keyof Params>() => useRoute().params as Params[Name];
