// Changes to neighbourhoods since 2014, by today's district. Lists of names are separated by spaces.

/** Each of these 면 became an 읍 of the same name. */
export const PROMOTED_TO_EUP: Readonly<Record<string, string>> = {
  '26710': '일광면 정관면',
  '27710': '옥포면 현풍면 유가면',
  '31710': '청량면 삼남면',
  '41220': '청북면',
  '41360': '퇴계원면',
  '41461': '모현면 남사면 이동면 양지면',
  '43750': '덕산면',
  '43770': '대소면',
  '44800': '홍북면',
  '47190': '산동면',
  '47290': '압량면',
  '47900': '호명면',
  '48730': '칠원면',
  '52710': '용진면',
};

export const RENAMED: Readonly<
  Record<string, Readonly<Record<string, string>>>
> = {
  '12710': { 남면: '가사문학면' },
  '12760': { 북면: '백아면', 남면: '사평면' },
  '27720': { 고로면: '삼국유사면' },
  '41360': { 가운동: '다산동' },
  '41597': { 오산동: '여울동' },
  '41610': { 중부면: '남한산성면' },
  '41670': { 능서면: '세종대왕면' },
  '41820': { 하면: '조종면' },
  '47130': { 양북면: '문무대왕면' },
  '47250': { 사벌면: '사벌국면' },
  '47750': { 부동면: '주왕산면' },
  '47830': { 고령읍: '대가야읍' },
  '47840': { 금수면: '금수강산면' },
  '47900': { 상리면: '효자면', 하리면: '은풍면' },
  '47930': { 서면: '금강송면', 원남면: '매화면' },
  '51720': { 동면: '영귀미면' },
  '51750': { 중동면: '산솔면', 수주면: '무릉도원면' },
  '51800': { 남면: '국토정중앙면' },
  '52113': { 동산동: '여의동2가' },
};

/** An 읍 or 면 that was dissolved, with the 동 that its 리 became. */
export const DISSOLVED: Readonly<
  Record<string, { name: string; dongs: string }>
> = {
  '41597': {
    name: '동탄면',
    dongs:
      '여울동 청계동 영천동 중동 신동 목동 산척동 장지동 송동 방교동 금곡동',
  },
  '41610': {
    name: '오포읍',
    dongs: '고산동 신현동 능평동 문형동 추자동 매산동 양벌동',
  },
};

/** An 읍 that was formed from 동, which became its 리. */
export const GATHERED: Readonly<
  Record<string, { name: string; dongs: string }>
> = {
  '41591': {
    name: '남양읍',
    dongs:
      '남양동 신남동 장덕동 안석동 활초동 온석동 무송동 북양동 송림동 수화동 장전동 신외동 문호동 시동 원천동',
  },
};
