import type { GeocodeResult } from '@villa/domain/api/nearby';
import type { LatLng } from '@villa/domain/distance';
import {
  districtCodeOf,
  findRegion,
  neighbourhoodNameOf,
  regionCodeOfAddress,
} from '@villa/domain/regions';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PositionPicker } from '@/components/map/PositionPicker';
import { AddressSearch } from '@/components/nearby/AddressSearch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePostField } from '@/hooks/post/usePostField';
import type { PostValues } from '@/utils/post/form-values';
import { WordsField } from './fields';

export function PlaceStep(): ReactElement {
  const { t } = useTranslation();
  const address = usePostField('address');
  const region = usePostField('regionCode');
  const lat = usePostField('lat');
  const lng = usePostField('lng');
  const { field: pin } = useController<PostValues, 'pin'>({ name: 'pin' });
  // A draft from the server has no pin until one is confirmed.
  const position = pin.value ?? findRegion(region.value ?? '');
  const spotError = lat.error ?? lng.error;

  const confirm = (spot: LatLng | null): void => {
    lat.onChange(spot?.lat ?? null);
    lng.onChange(spot?.lng ?? null);
  };
  const movePin = (spot: LatLng): void => {
    pin.onChange({ lat: spot.lat, lng: spot.lng });
    confirm(null);
  };
  const pick = (match: GeocodeResult): void => {
    address.onChange(match.address);
    region.onChange(match.regionCode);
    movePin(match);
  };
  const followAddress = (typed: string): void => {
    const named = regionCodeOfAddress(typed) ?? '';
    if (
      neighbourhoodNameOf(named) &&
      districtCodeOf(named) === districtCodeOf(region.value ?? '')
    )
      region.onChange(named);
  };

  return (
    <>
      <AddressSearch
        label={t('post.place.search')}
        onPick={pick}
        error={region.error}
      />
      {position && (
        <Card>
          {spotError === undefined ? (
            <Text variant="small" color="secondary">
              {t('post.place.moveHint')}
            </Text>
          ) : (
            <Notice tone="danger" text={spotError} />
          )}
          <PositionPicker position={position} onChange={movePin} />
          {lat.value === null ? (
            <Button
              variant="brand"
              icon="location"
              label={t('post.place.confirm')}
              onPress={() => confirm(position)}
            />
          ) : (
            <Notice icon="checkmark-circle" text={t('post.place.confirmed')} />
          )}
          <WordsField
            name="address"
            label={t('listings.field.address')}
            hint={t('post.place.addressHint')}
            onChangeText={followAddress}
          />
          {!neighbourhoodNameOf(region.value ?? '') && (
            <Notice tone="caution" text={t('post.place.noNeighbourhood')} />
          )}
        </Card>
      )}
    </>
  );
}
