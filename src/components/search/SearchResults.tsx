import type { ReactElement } from 'react';

import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useTranslations } from '../../hooks/useTranslations';
import { ApiError } from '../../services/api/apiClient';
import type { PlaceCategory } from '../../types/api';
import type { Destination } from '../../types/navigation';
import { EmptyState, LoadingRows, type IconName } from '../ui';
import { PlaceRow } from './PlaceRow';

const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  address: 'location',
  street: 'trail-sign',
  settlement: 'business',
  coordinates: 'locate',
  fuel: 'speedometer',
  parking: 'car',
  food: 'restaurant',
  shop: 'bag-handle',
  lodging: 'bed',
  health: 'medkit',
  education: 'school',
  transport: 'train',
  leisure: 'leaf',
  other: 'pin',
};

interface SearchResultsProps {
  query: string;
  onSelect: (destination: Destination) => void;
}

export function SearchResults({ query, onSelect }: SearchResultsProps): ReactElement {
  const { common, route } = useTranslations();
  const { data: places, error, refetch } = usePlaceSearch(query);
  const retryAction = { label: common.retry, onPress: () => void refetch() };

  if (error instanceof ApiError) {
    const texts = route.errors[error.code === 'no_map' ? 'no_map' : 'server_error'];
    return <EmptyState icon="alert-circle-outline" {...texts} action={retryAction} />;
  }
  if (error) {
    return (
      <EmptyState icon="cloud-offline-outline" {...route.errors.offline} action={retryAction} />
    );
  }
  if (!places) {
    return <LoadingRows />;
  }
  if (places.length === 0) {
    return <EmptyState icon="search-outline" {...route.search.noResults} />;
  }
  return (
    <>
      {places.map(({ name, address, lat, lon, category }, index) => (
        <PlaceRow
          key={index}
          icon={CATEGORY_ICONS[category]}
          title={name}
          subtitle={address}
          position={{ lat, lon }}
          onPress={() => onSelect({ name, address, lat, lon })}
        />
      ))}
    </>
  );
}
