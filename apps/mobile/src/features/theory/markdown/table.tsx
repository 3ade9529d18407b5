import type { Tokens } from 'marked';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE, useLayoutMetrics, usePalette } from '../../../ui/theme';
import { calculateColumnWidths } from './column-widths';
import { InlineTokens } from './inline-tokens';

const COLUMN_GAP = 'md';

function GridTable({ token: { header, rows }, widths }: { token: Tokens.Table; widths: number[] }) {
  const palette = usePalette();
  return (
    <Column role="table" style={styles.table}>
      {[header, ...rows].map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          role="row"
          gap={COLUMN_GAP}
          align={cells === header ? 'flex-end' : 'flex-start'}
          style={[styles.row, { borderColor: cells === header ? palette.accent : palette.divider }]}
        >
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              role={cell.header && cell.text !== '' ? 'columnheader' : 'cell'}
              variant={cell.header ? 'label' : 'detail'}
              colour={cell.header ? 'accent' : 'text'}
              align={cell.align ?? undefined}
              style={{ width: widths[columnIndex], flexShrink: 1 }}
            >
              <InlineTokens tokens={cell.tokens} />
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** One labelled line for each cell, for a narrow screen or large text. */
function StackedTable({ token: { header, rows } }: { token: Tokens.Table }) {
  const borderColor = usePalette().divider;
  const labels = header.map(({ text }) => text && `${text}: `);
  return (
    <Column role="list" style={[styles.table, { borderTopWidth: 1, borderColor }]}>
      {rows.map((cells, rowIndex) => (
        <Column key={rowIndex} role="listitem" style={[styles.row, { borderColor }]}>
          {cells.map((cell, columnIndex) => (
            <Text key={columnIndex} variant={columnIndex === 0 ? 'label' : 'detail'}>
              <Text variant="detail" colour="muted" style={{ fontWeight: 'normal' }}>
                {labels[columnIndex]}
              </Text>
              <InlineTokens tokens={cell.tokens} />
            </Text>
          ))}
        </Column>
      ))}
    </Column>
  );
}

export function Table({ token }: { token: Tokens.Table }) {
  const { contentWidth, fontScale } = useLayoutMetrics();
  const columns = token.header.map((heading, index) => [
    heading.text,
    ...token.rows.map((cells) => cells[index]?.text ?? ''),
  ]);
  const availableWidth = contentWidth - SPACE[COLUMN_GAP] * (columns.length - 1);
  const widths = calculateColumnWidths(columns, availableWidth, fontScale);
  return widths ? <GridTable token={token} widths={widths} /> : <StackedTable token={token} />;
}

const styles = StyleSheet.create({
  table: { marginBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm, borderBottomWidth: 1 },
});
