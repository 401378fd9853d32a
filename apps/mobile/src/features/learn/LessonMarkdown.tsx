import { Linking, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { Divider } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { fontFamilies } from '@/ui/tokens';

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + item.index}.`
    : '•';
}

const renderBlock: RenderRules[string] = (node, children) => (
  <View key={node.key} className="gap-gap">
    {children}
  </View>
);

const renderCode: RenderRules[string] = (node) => (
  <Text key={node.key} variant="lesson">
    {node.content.trimEnd()}
  </Text>
);

/** The default rules ignore the theme, and use font weights that static fonts lack on Android. */
const rules: RenderRules = {
  body: renderBlock,
  paragraph: renderBlock,
  bullet_list: renderBlock,
  ordered_list: renderBlock,
  code_inline: renderCode,
  code_block: renderCode,
  fence: renderCode,
  text: (node) => node.content,
  softbreak: () => ' ',
  hr: (node) => <Divider key={node.key} />,
  textgroup(node, children, [parent]) {
    const isHeading = parent?.type.startsWith('heading');
    return (
      <Text
        key={node.key}
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'heading' : 'lesson'}
      >
        {children}
      </Text>
    );
  },
  strong: (node, children) => (
    <Text key={node.key} variant="lesson" style={{ fontFamily: fontFamilies.semibold }}>
      {children}
    </Text>
  ),
  em: (node, children) => (
    <Text key={node.key} variant="lesson" style={{ fontFamily: fontFamilies.italic }}>
      {children}
    </Text>
  ),
  link: (node, children) => (
    <Text
      key={node.key}
      role="link"
      variant="lesson"
      color="accent"
      className="underline"
      onPress={() => Linking.openURL(node.attributes.href)}
    >
      {children}
    </Text>
  ),
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-2.5">
      <Text variant="lesson" color="primary">
        {getListMarker(node, list)}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  ),
  blockquote: (node, children) => (
    <View key={node.key} className="gap-gap border-l-4 border-border pl-gap">
      {children}
    </View>
  ),
};

export function LessonMarkdown({ markdown }: { markdown: string }) {
  return <Markdown rules={rules}>{markdown}</Markdown>;
}
