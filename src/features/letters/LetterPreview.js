import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DirectionView } from '../../components/Direction';
import { Divider } from '../../components/Divider';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { GermanText } from '../../components/GermanText';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getLanguage } from '../../i18n/languages';
import { BLANK_LETTER, isLetterEdited } from './letter';
import { generationUndone, selectCanUndo } from './letterDraftsSlice';
import { useIsGeneratingLetter } from './letterMutations';
import { useLetter } from './useLetter';

const COLLAPSED_LINE_COUNT = 6;

function LetterSkeleton({ message }) {
  return (
    <Card className="gap-gap p-3.5">
      {message && (
        <Text aria-live="polite" color="muted">
          {message}
        </Text>
      )}
      <SkeletonGroup className="gap-2.5">
        <Skeleton className="mb-2 h-3 w-1/2 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 w-2/3 rounded" />
      </SkeletonGroup>
    </Card>
  );
}

function GermanSection({ text, lineCount, onEdit }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('letters.edit')}
      onPress={() => onEdit()}
      className="gap-1.5 p-3.5 active:bg-input"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="caption" weight="medium" color="muted" className="flex-1">
          {t('letters.germanHeading')}
        </Text>
        <Icon name="pencil-outline" size="small" color="action" />
        <Text variant="caption" weight="medium" color="action">
          {t('common.edit')}
        </Text>
      </View>
      {text.trim() ? (
        <GermanText selectable={false} numberOfLines={lineCount}>
          {text}
        </GermanText>
      ) : (
        <Text color="muted">{t('letters.placeholder')}</Text>
      )}
    </Pressable>
  );
}

function TranslationSection({ translation, isOutdated, lineCount }) {
  const { t } = useTranslation();
  const { name, direction } = getLanguage(translation.language);
  return (
    <View className="gap-1.5 border-t border-border bg-page p-3.5">
      <Text variant="caption" weight="medium" color="muted-strong">
        {t('letters.translationHeading', { language: name })}
      </Text>
      {isOutdated && <Notice tone="warning" message={t('letters.translationOutdated')} />}
      <DirectionView direction={direction}>
        <Text color="muted-strong" numberOfLines={lineCount}>
          {translation.text}
        </Text>
      </DirectionView>
    </View>
  );
}

function UndoRow({ listingId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View className="flex-row items-center gap-2 bg-brand-tint py-1 ps-3.5">
      <Text variant="caption" color="muted-strong" aria-live="polite" className="flex-1">
        {t('letters.generated')}
      </Text>
      <Button
        variant="link"
        size="compact"
        icon="undo"
        label={t('common.undo')}
        onPress={() => dispatch(generationUndone({ listingId }))}
      />
    </View>
  );
}

/** The German letter above its translation. A tap on the German text calls `onEdit`. */
export function LetterPreview({ listingId, onEdit }) {
  const { t, i18n } = useTranslation();
  const { letter, standardLetterQuery } = useLetter(listingId);
  const canUndo = useSelector((state) => selectCanUndo(state, listingId));
  const isGenerating = useIsGeneratingLetter(listingId);
  const [isExpanded, setIsExpanded] = useState(false);
  const lineCount = isExpanded ? undefined : COLLAPSED_LINE_COUNT;
  const isMissing = letter === BLANK_LETTER;
  const hasTranslation = Boolean(letter.translation?.language) && i18n.language !== 'de';

  if (isGenerating) return <LetterSkeleton message={t('letters.generating')} />;
  if (isMissing && standardLetterQuery.isLoading) return <LetterSkeleton />;
  return (
    <>
      {isMissing && (
        <ErrorNotice error={standardLetterQuery.error} onRetry={standardLetterQuery.refetch} />
      )}
      <Card>
        {canUndo && <UndoRow listingId={listingId} />}
        <GermanSection text={letter.text} lineCount={lineCount} onEdit={onEdit} />
        {hasTranslation && (
          <TranslationSection
            translation={letter.translation}
            isOutdated={isLetterEdited(letter)}
            lineCount={lineCount}
          />
        )}
        {!isMissing && (
          <>
            <Divider />
            <Button
              variant="link"
              size="compact"
              label={isExpanded ? t('letters.collapse') : t('letters.expand')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </>
        )}
      </Card>
    </>
  );
}
