import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ui/ListRow';
import { useStores } from '../../contexts/stores';
import { useColors } from '../../contexts/theme';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { describeContent } from '../../rules/pack';

export function ContentRow() {
  const { content, notices, services } = useStores();
  const { accent } = useColors();
  const { checking, share } = useSelect(content.progress);
  const added = useSelect(content, describeContent);
  const check = useAction(async () => {
    const outcome = await content.refresh();
    if (outcome === 'saved') notices.show('The new content is ready');
    if (outcome === 'nothingNew') notices.show('There is nothing new for now');
  });
  if (!services.downloads) return null;

  const doing = share === null ? 'Checking' : `Downloading, ${Math.round(share * 100)}%`;
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Check for new content"
      detail={checking ? doing : added ? `Downloaded: ${added}` : 'Quotes, books, scenes and more'}
      aria-busy={checking}
      trailing={checking && <ActivityIndicator aria-hidden color={accent} />}
      onPress={check.run}
    />
  );
}
