import type { MarkedToken, Token } from 'marked';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { HighlightedText } from '../highlighted-text';

/** The search terms to highlight, if any. */
export const SearchTermsContext = createContext<string[] | undefined>(undefined);

/** Goes inside a Text, whose style it inherits. Raw HTML and links are drawn as plain text. */
export function InlineTokens({ tokens }: { tokens: Token[] }): ReactNode {
  const terms = use(SearchTermsContext);
  return (tokens as MarkedToken[]).map((token, index) => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return (
          <Text key={index} style={styles[token.type]}>
            <InlineTokens tokens={token.tokens} />
          </Text>
        );
      case 'link':
        return <InlineTokens key={index} tokens={token.tokens} />;
      case 'br':
        return '\n';
      default: {
        // A line break in the source is only a space.
        const text = ('text' in token ? token.text : token.raw).replaceAll('\n', ' ');
        return terms ? <HighlightedText key={index} text={text} terms={terms} /> : text;
      }
    }
  });
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
});
