import type { TrendsResponse } from '@villa/domain/api/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/trends/useWords';
import { useIsSample } from '@/hooks/useIsSample';
import { ownName } from '@/utils/region-names';

/** What a reader must know before trusting the figures: months and provinces that they lack. */
export function CoverageNotice({
  trends,
}: {
  trends: TrendsResponse;
}): ReactElement | null {
  const { t, format } = useWords();
  const { measure, firstMonth, overall, missingProvinces } = trends;
  if (measure === 'interest')
    return firstMonth && firstMonth > trends.from ? (
      <Notice
        text={t('trends.note.begins', { month: format.month(firstMonth) })}
      />
    ) : null;

  const missing = overall.values.filter((value) => value === null).length;
  const names = missingProvinces
    .map((code) => ownName(code, format.language))
    .join(', ');
  const text = [
    missing > 0 &&
      t('trends.note.missing', { missing, months: trends.months.length }),
    names && t('trends.note.provinces', { names }),
  ]
    .filter(Boolean)
    .join(' ');
  return text ? <Notice tone="caution" text={text} /> : null;
}

/** How the panel is counted, and from what. */
export function MethodNotes({
  trends,
}: {
  trends: TrendsResponse;
}): ReactElement {
  const { t, format } = useWords();
  const { firstMonth, from } = trends;
  const isSample = useIsSample();
  const isInterest = trends.measure === 'interest';
  const notes = [
    trends.provisional.includes(true) && t('trends.note.marked'),
    trends.dimension === 'line' && t('trends.note.line'),
    isInterest && t('trends.note.interest'),
    isInterest &&
      firstMonth &&
      firstMonth <= from &&
      t('trends.note.begins', { month: format.month(firstMonth) }),
    isSample
      ? t('trends.note.sampleSource')
      : !isInterest && t('trends.note.source'),
  ];
  return (
    <Column gap="sm">
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption" color="secondary">
              {note}
            </Text>
          ),
      )}
      <Button
        compact
        variant="ghost"
        icon="information-circle-outline"
        label={t('common.screens.about')}
        onPress={() => router.push('/about')}
      />
    </Column>
  );
}
