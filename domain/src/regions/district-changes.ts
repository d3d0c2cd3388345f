// Changes to provinces and districts since 2014. Lists of names are separated by spaces.

export const RECODED_PROVINCES: Readonly<Record<string, string>> = {
  '29': '12',
  '42': '51',
  '45': '52',
  '46': '12',
};

/** These kept the last three digits of every district's code. */
export const RENUMBERED_PROVINCES: readonly string[] = ['42', '45'];

/** A district that went whole to one successor. The name is given where it changed. */
export const RECODED_DISTRICTS: readonly (readonly [
  from: string,
  to: string,
  formerName?: string,
])[] = [
  ['28140', '28125', '동구'],
  ['28170', '28177', '남구'],
  ['41195', '41192'],
  ['41197', '41194'],
  ['41199', '41196'],
  ['47720', '27720'],
  ['29110', '12210'],
  ['29140', '12240'],
  ['29155', '12270'],
  ['29170', '12300'],
  ['29200', '12330'],
  ['46110', '12110'],
  ['46130', '12130'],
  ['46150', '12150'],
  ['46170', '12170'],
  ['46230', '12190'],
  ['46710', '12710'],
  ['46720', '12720'],
  ['46730', '12730'],
  ['46770', '12740'],
  ['46780', '12750'],
  ['46790', '12760'],
  ['46800', '12770'],
  ['46810', '12780'],
  ['46820', '12790'],
  ['46830', '12800'],
  ['46840', '12810'],
  ['46860', '12820'],
  ['46870', '12830'],
  ['46880', '12840'],
  ['46890', '12850'],
  ['46900', '12860'],
  ['46910', '12870'],
];

export interface Division {
  /** Given where the divided district no longer exists. */
  formerName?: string;
  /** The neighbourhoods that each successor took, under their names at any time since 2014. */
  parts: Readonly<Record<string, string>>;
  /** The district that has all the others. */
  rest?: string;
}

/** Districts that were split, or that gave some neighbourhoods to another. */
export const DIVISIONS: Readonly<Record<string, Division>> = {
  '28110': {
    formerName: '중구',
    parts: {
      '28155': '중산동 운남동 운서동 운북동 을왕동 남북동 덕교동 무의동',
    },
    rest: '28125',
  },
  '28260': {
    formerName: '서구',
    parts: {
      '28290':
        '백석동 시천동 마전동 당하동 원당동 대곡동 금곡동 오류동 왕길동 불로동',
    },
    rest: '28275',
  },
  '41190': {
    parts: {
      '41192': '원미동 심곡동 춘의동 도당동 약대동 소사동 역곡동 중동 상동',
      '41194': '소사본동 심곡본동 범박동 괴안동 송내동 옥길동 계수동',
      '41196': '오정동 여월동 작동 원종동 고강동 대장동 삼정동 내동',
    },
  },
  '41590': {
    parts: {
      '41591':
        '새솔동 우정읍 향남읍 남양읍 마도면 송산면 서신면 팔탄면 장안면 양감면 남양동 신남동 장덕동 안석동 활초동 온석동 무송동 북양동 송림동 수화동 장전동 신외동 문호동 시동 원천동',
      '41593': '배양동 기안동 봉담읍 매송면 비봉면 정남면',
      '41595': '진안동 병점동 기산동 반월동 반정동 황계동 송산동 안녕동',
      '41597':
        '동탄면 능동 오산동 여울동 반송동 석우동 청계동 영천동 중동 신동 목동 산척동 장지동 송동 방교동 금곡동',
    },
  },
  '43111': {
    parts: {
      '43114':
        '우암동 내덕동 율량동 사천동 주성동 주중동 정상동 정하동 정북동 오동동 외남동 외평동 외하동',
    },
    rest: '43111',
  },
  '43113': {
    parts: {
      '43112':
        '사직동 사창동 모충동 산남동 미평동 분평동 수곡동 성화동 개신동 죽림동 장성동 장암동',
    },
    rest: '43113',
  },
  '48121': {
    parts: { '48123': '용지동 용호동 신월동 대원동 두대동 삼동동 반송동' },
    rest: '48121',
  },
  '52111': { parts: { '52113': '중동' }, rest: '52111' },
};
