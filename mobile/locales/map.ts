import type { Translation } from './translation';

export const en = {
  label: 'Map',
  myLocation: 'My location',
  you: 'You are here',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  empty: 'No listings here; zoom out',
  listings_one: '{{count}} listing',
  listings_other: '{{count}} listings',
  denied: 'Location is off for this app.',
  deniedInBrowser: 'Location is off. Allow it in this site’s browser settings.',
  unavailable: 'Your position could not be found.',
  station: '{{name}} Station',
  nearStation: 'Within 1 km of {{station}}',
  noneNearStation: 'No listings within 1 km',
  noneHint: 'Try another place or fewer filters.',
  sameSpot: 'Listings at this spot',
  preview: 'Preview',
  chosenSpot: 'Chosen position',
};

export const ko: Translation<typeof en> = {
  label: '지도',
  myLocation: '내 위치',
  you: '현재 위치',
  zoomIn: '확대',
  zoomOut: '축소',
  empty: '매물이 없습니다. 지도를 축소해 보세요',
  listings_one: '매물 {{count}}개',
  listings_other: '매물 {{count}}개',
  denied: '위치 권한이 꺼져 있습니다.',
  deniedInBrowser:
    '위치 권한이 꺼져 있습니다. 브라우저의 사이트 설정에서 허용해 주세요.',
  unavailable: '현재 위치를 찾지 못했습니다.',
  station: '{{name}}역',
  nearStation: '{{station}} 1km 이내',
  noneNearStation: '1km 안에 매물이 없습니다',
  noneHint: '다른 곳을 보거나 조건을 줄여 보세요.',
  sameSpot: '이 위치의 매물',
  preview: '미리 보기',
  chosenSpot: '선택한 위치',
};
