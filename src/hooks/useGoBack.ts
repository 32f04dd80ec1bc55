import { CommonActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the start when a link opened this screen with nothing beneath it. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    // A second tap while the screen slides away would close the one beneath.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) return navigation.goBack();
    navigation.dispatch(({ routeNames }) =>
      CommonActions.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) }),
    );
  };
}
