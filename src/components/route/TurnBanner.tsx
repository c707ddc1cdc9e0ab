import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { RADII, SPACING } from '../../theme';
import type { Guidance } from '../../types/navigation';
import { Icon, NumericText, Text } from '../ui';
import { LaneRow } from './LaneRow';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 52;

export function TurnBanner(): ReactElement | null {
  const { colors, floatingSurface } = useTheme();
  const guidance = useAppStore('navigation', (navigation) => navigation.guidance);
  if (!guidance) {
    return null;
  }
  return (
    <View
      testID="turn-banner"
      style={[floatingSurface, styles.banner, { backgroundColor: colors.brandFill }]}
    >
      {guidance.status === 'on_route' ? (
        <NextTurn guidance={guidance} />
      ) : (
        <GuidanceNotice status={guidance.status} destinationName={guidance.destination.name} />
      )}
    </View>
  );
}

interface NextTurnProps {
  guidance: Guidance;
}

function NextTurn({ guidance }: NextTurnProps): ReactElement {
  const { colors } = useTheme();
  const translations = useTranslations();
  const { nextStep, distanceToNextStepM, destination } = guidance;
  // A roundabout's own step already names its exit.
  const followingStep =
    guidance.followingStep?.maneuver === 'roundabout_exit' ? null : guidance.followingStep;
  const hasLanes = nextStep.lanes.length > 0;
  const roadName = nextStep.maneuver === 'arrive' ? destination.name : nextStep.street_name;
  const exitName =
    nextStep.roundabout_exit && translations.route.guidance.formatExit(nextStep.roundabout_exit);
  return (
    <>
      <View style={styles.main}>
        <View accessible role="img" aria-label={nextStep.instruction}>
          <ManeuverIcon maneuver={nextStep.maneuver} size={ICON_SIZE} />
        </View>
        <View style={styles.texts}>
          <NumericText
            value={formatDistance(distanceToNextStepM, translations)}
            size="display"
            color="onFill"
          />
          <Text size="subtitle" color="onFill" numberOfLines={2} style={styles.roadName}>
            {[exitName, roadName].filter(Boolean).join(' · ') || nextStep.instruction}
          </Text>
        </View>
      </View>
      {(hasLanes || followingStep) && (
        <View style={[styles.footer, { backgroundColor: colors.brandFillStrong }]}>
          {hasLanes && <LaneRow lanes={nextStep.lanes} />}
          {followingStep && (
            <View
              accessible
              role="img"
              aria-label={followingStep.instruction}
              style={styles.followingTurn}
            >
              <Text size="label" weight="bold" color="onFill">
                {translations.route.guidance.then}
              </Text>
              <ManeuverIcon maneuver={followingStep.maneuver} size={22} />
            </View>
          )}
        </View>
      )}
    </>
  );
}

interface GuidanceNoticeProps {
  status: Exclude<Guidance['status'], 'on_route'>;
  destinationName: string;
}

function GuidanceNotice({ status, destinationName }: GuidanceNoticeProps): ReactElement {
  const { colors } = useTheme();
  const texts = useTranslations().route.guidance;
  const notices = {
    arrived: {
      title: texts.arrived,
      message: destinationName,
      icon: <ManeuverIcon maneuver="arrive" size={ICON_SIZE} />,
    },
    rerouting: {
      ...texts.rerouting,
      icon: <ActivityIndicator aria-hidden size="large" color={colors.onFill} />,
    },
    off_route: { ...texts.offRoute, icon: <Icon name="git-branch" size={44} color="onFill" /> },
  };
  const { title, message, icon } = notices[status];
  return (
    <View role="status" style={styles.main}>
      {icon}
      <View style={styles.texts}>
        <Text size="title" weight="bold" color="onFill">
          {title}
        </Text>
        <Text size="label" color="onFill" numberOfLines={2}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.xl, borderWidth: 0 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 88,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  roadName: { marginTop: -3 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomLeftRadius: RADII.xl,
    borderBottomRightRadius: RADII.xl,
  },
  followingTurn: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
