type ProvinceRow = readonly [
  code: string,
  nameKo: string,
  shortNameKo: string,
  nameEn: string,
  lat: number,
  lng: number,
];

/** In the order in which pickers list them: the capital region first. */
export const PROVINCE_ROWS: readonly ProvinceRow[] = [
  ['11', '서울특별시', '서울', 'Seoul', 37.55, 126.99],
  ['41', '경기도', '경기', 'Gyeonggi', 37.42, 127.08],
  ['28', '인천광역시', '인천', 'Incheon', 37.47, 126.69],
  ['26', '부산광역시', '부산', 'Busan', 35.17, 129.06],
  ['27', '대구광역시', '대구', 'Daegu', 35.86, 128.59],
  ['30', '대전광역시', '대전', 'Daejeon', 36.35, 127.39],
  ['31', '울산광역시', '울산', 'Ulsan', 35.55, 129.32],
  ['36', '세종특별자치시', '세종', 'Sejong', 36.51, 127.26],
  ['51', '강원특별자치도', '강원', 'Gangwon', 37.72, 128.3],
  ['43', '충청북도', '충북', 'Chungbuk', 36.74, 127.7],
  ['44', '충청남도', '충남', 'Chungnam', 36.53, 126.85],
  ['52', '전북특별자치도', '전북', 'Jeonbuk', 35.76, 127.1],
  ['12', '전남광주통합특별시', '전남광주', 'Jeonnam-Gwangju', 35.02, 126.9],
  ['47', '경상북도', '경북', 'Gyeongbuk', 36.3, 128.75],
  ['48', '경상남도', '경남', 'Gyeongnam', 35.27, 128.4],
  ['50', '제주특별자치도', '제주', 'Jeju', 33.39, 126.55],
];

/** Former and everyday spellings, each with the code that went with it. */
export const OTHER_PROVINCE_NAMES: Readonly<Record<string, string>> = {
  '11': '서울시',
  '26': '부산시',
  '27': '대구시',
  '28': '인천시',
  '29': '광주광역시 광주 광주시',
  '30': '대전시',
  '31': '울산시',
  '36': '세종시',
  '42': '강원도',
  '45': '전라북도',
  '46': '전라남도 전남',
  '12': '전남광주특별시 광주특별시',
  '50': '제주도',
};
