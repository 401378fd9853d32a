import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking, Pressable } from 'react-native';
import { parseSources } from '@/domain/sources';
import { Icon } from './Icon';
import { Text } from './Text';

/** One link per distinct source, each opening in the browser. */
export function SourceList({ sourceRefs }: { sourceRefs: readonly string[] }) {
  return parseSources(sourceRefs).map(({ citation, url }, index) => (
    <Pressable
      key={index}
      role="link"
      disabled={!url}
      onPress={() => url && Linking.openURL(url)}
      className="min-h-touch flex-row items-center justify-between gap-gap py-1 active:opacity-60"
    >
      <Text variant="caption" color="secondary">
        {citation}
      </Text>
      {url !== undefined && <Icon source={ExternalLink} color="accent" size={18} />}
    </Pressable>
  ));
}
