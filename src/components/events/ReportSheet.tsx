import type BottomSheet from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useReportForm } from '../../hooks/useReportForm';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { MAX_COMMENT_LENGTH } from '../../services/events/eventRules';
import { SPACING } from '../../theme';
import { DIRECTIONS } from '../../types/events';
import { goBack } from '../../utils/goBack';
import { countCharacters } from '../../utils/userText';
import {
  Button,
  ConfirmDialog,
  IconButton,
  Section,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
} from '../ui';
import { EventTypeGrid } from './EventTypeGrid';

/** On a shorter screen Report precedes the optional fields, so a plain report needs no scroll. */
const MIN_HEIGHT_FOR_WHOLE_FORM = 640;

export function ReportSheet(): ReactElement {
  const translations = useTranslations();
  const texts = translations.events.report;
  const isShortScreen = useScreenSize().height < MIN_HEIGHT_FOR_WHOLE_FORM;
  const sheetRef = useRef<BottomSheet>(null);
  const report = useReportForm(closeSheet);
  const { control } = report.form;
  const type = useController({ control, name: 'type' });
  const direction = useController({ control, name: 'direction' });
  const comment = useController({ control, name: 'comment' });
  const commentLength = countCharacters(comment.field.value);
  const hasUnsentText = commentLength > 0 && !report.isQueued;
  const { dialogProps, leaveScreen } = useLeaveGuard(hasUnsentText);

  function closeSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }

  function formatLocation(): string {
    if (!report.hasPosition) return translations.events.errors.no_position;
    if (report.mapPointDistanceM === null) return texts.atPosition;
    return texts.formatAtPoint(formatDistance(report.mapPointDistanceM, translations));
  }

  const submitButton = (
    <Button
      label={texts.submit}
      isDisabled={!type.field.value || !report.hasPosition || report.isQueued}
      onPress={report.submitReport}
    />
  );

  return (
    <Sheet
      ref={sheetRef}
      accessibilityLabel={texts.title}
      isDismissible={!hasUnsentText}
      onClose={leaveScreen}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" size="title" weight="bold">
            {texts.title}
          </Text>
          <Text size="label" color={report.hasPosition ? 'foregroundMuted' : 'caution'}>
            {formatLocation()}
          </Text>
        </View>
        <IconButton
          icon="close"
          variant="inset"
          accessibilityLabel={translations.common.close}
          onPress={hasUnsentText ? goBack : closeSheet}
        />
      </View>
      <EventTypeGrid value={type.field.value} onChange={type.field.onChange} />
      {isShortScreen && submitButton}
      {report.hasCourse && (
        <Section title={texts.directionLabel}>
          <SegmentedControl
            accessibilityLabel={texts.directionLabel}
            options={DIRECTIONS.map((value) => ({ value, label: texts.directions[value] }))}
            value={direction.field.value}
            onChange={direction.field.onChange}
          />
        </Section>
      )}
      <TextField
        isInSheet
        isLabelHidden
        label={texts.commentLabel}
        placeholder={texts.commentPlaceholder}
        returnKeyType="done"
        value={comment.field.value}
        onChangeText={comment.field.onChange}
        error={comment.fieldState.invalid ? texts.commentTooLong : undefined}
        trailing={
          <Text size="caption" color={comment.fieldState.invalid ? 'danger' : 'foregroundMuted'}>
            {commentLength}/{MAX_COMMENT_LENGTH}
          </Text>
        }
      />
      {!isShortScreen && submitButton}
      <ConfirmDialog
        {...dialogProps}
        title={texts.discardTitle}
        message={texts.discardBody}
        confirmLabel={texts.discard}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
