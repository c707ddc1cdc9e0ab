import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getDistanceM } from '../engine/geometry/spherical';
import {
  getDefaultDirection,
  reportFormSchema,
  type ReportFormValues,
} from '../services/events/eventRules';
import { useAppStore } from './useAppStore';
import { useRequireAccount } from './useRequireAccount';
import { useServices } from './useServices';

const mapPointSchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
});

interface ReportForm {
  form: UseFormReturn<ReportFormValues>;
  hasPosition: boolean;
  hasCourse: boolean;
  /** `null` for a report at the car's position. */
  mapPointDistanceM: number | null;
  isQueued: boolean;
  submitReport: () => void;
}

export function useReportForm(onQueued: () => void): ReportForm {
  const { events, platform, stores } = useServices();
  const requireAccount = useRequireAccount();
  const mapPoint = mapPointSchema.safeParse(useLocalSearchParams()).data;
  // The car moves on while the driver chooses, so the report keeps the position of the first tap.
  const [origin] = useState(stores.drive.getState);
  const [isQueued, setIsQueued] = useState(false);
  const hasPosition = useAppStore('drive', ({ position }) => position !== null);
  const form = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    mode: 'onChange',
    defaultValues: { direction: getDefaultDirection(origin.courseDeg, mapPoint), comment: '' },
  });

  const submitForm = form.handleSubmit((values) => {
    const report = { ...values, mapPoint, origin: origin.position ? origin : undefined };
    const isAccepted = events.reportEvent(report) === 'queued';
    platform.device.playHaptic(isAccepted ? 'success' : 'warning');
    setIsQueued(isAccepted);
    if (isAccepted) onQueued();
  });

  return {
    form,
    hasPosition: hasPosition || origin.position !== null,
    hasCourse: origin.courseDeg !== null,
    mapPointDistanceM: mapPoint && origin.position ? getDistanceM(origin.position, mapPoint) : null,
    isQueued,
    submitReport: () => requireAccount(submitForm),
  };
}
