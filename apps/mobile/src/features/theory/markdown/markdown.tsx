import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE, TYPOGRAPHY, useLayoutMetrics, usePalette } from '../../../ui/theme';
import { InlineTokens } from './inline-tokens';
import { Table } from './table';

const MARKER_WIDTH = 18;
const PROSE_LINE_HEIGHT_RATIO = 1.55;

function List({ token: { items, ordered, start } }: { token: Tokens.List }) {
  const minWidth = MARKER_WIDTH * useLayoutMetrics().fontScale;
  return (
    <Column gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} gap="xs" align="flex-start" role="listitem">
          <Text colour="accent" aria-hidden={!ordered} style={[styles.prose, { minWidth }]}>
            {ordered ? `${Number(start) + index}.` : '•'}
          </Text>
          <Column fills gap="sm">
            <Blocks tokens={item.tokens} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function Quote({ token }: { token: Tokens.Blockquote }) {
  return (
    <Column gap="sm" style={[styles.quote, { borderColor: usePalette().accent }]}>
      <Blocks tokens={token.tokens} />
    </Column>
  );
}

function Block({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <Divider />;
    case 'list':
      return <List token={token} />;
    case 'table':
      return <Table token={token} />;
    case 'blockquote':
      return <Quote token={token} />;
    case 'heading':
      return (
        <Text variant="strong" headingLevel={3}>
          <InlineTokens tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text style={styles.prose}>
          <InlineTokens tokens={token.tokens ?? [token]} />
        </Text>
      );
    default:
      return <Text style={styles.prose}>{token.raw.trim()}</Text>;
  }
}

function Blocks({ tokens }: { tokens: Token[] }) {
  // Without extensions, the lexer emits only its own token types.
  return (tokens as MarkedToken[]).map((token, index) => <Block key={index} token={token} />);
}

/** Draws the blocks of `source` as siblings; the parent sets the gap between them. */
export const Markdown = memo(function Markdown({ source }: { source: string }) {
  return <Blocks tokens={Lexer.lex(source)} />;
});

const styles = StyleSheet.create({
  prose: { lineHeight: Math.round(TYPOGRAPHY.body.fontSize * PROSE_LINE_HEIGHT_RATIO) },
  quote: { paddingLeft: SPACE.lg, borderLeftWidth: 2 },
});
