import type { Translation } from './translation';

export const en = {
  appName: 'Villa',
  sample: 'Sample data: prices and listings are not real',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  clear: 'Clear',
  retry: 'Try again',
  loading: 'Loading',
  menu: 'Open menu',
  share: 'Share',
  linkCopied: 'Link copied',
  signIn: 'Sign in',
  signInHint: 'To save, post and ask',
  openSettings: 'Open settings',
  offlineAsOf: 'You are offline. Showing what was saved on {{date}}.',
  staleAsOf: 'Could not refresh. Showing what was saved on {{date}}.',
  screens: {
    map: 'Map',
    search: 'Search',
    prices: 'Prices',
    trends: 'Trends',
    me: 'My page',
    suggestions: 'Suggestions',
    compare: 'Compare',
    post: 'Post listing',
    commute: 'Commute setup',
    about: 'About the data',
    moderation: 'Moderator console',
  },
  language: 'Language',
  appearance: { label: 'Theme', system: 'Auto', light: 'Light', dark: 'Dark' },
  areaUnit: 'Area unit',
  change: {
    up: 'Up {{percent}}',
    down: 'Down {{percent}}',
    flat: 'No change',
    unknown: 'No comparison',
  },
  money: {
    example: 'e.g. 245M or 2억 4500',
    unreadable: 'Write an amount such as 245M, 245,000,000 or 2억 4500.',
    ambiguous:
      'This could mean two amounts. Add the unit, such as 만, M or won.',
  },
  notANumber: 'Write a number in digits.',
  missingPage: {
    title: 'This page does not exist',
    hint: 'The link may be old or mistyped.',
    action: 'Go to the map',
  },
  otherAccount:
    'You signed in to another account, so nothing was sent. Try again to send it from this one.',
  failure: {
    offline: {
      title: 'You are offline',
      hint: 'Check your connection and try again.',
    },
    timeout: {
      title: 'The server took too long',
      hint: 'Try again in a moment.',
    },
    unauthorized: {
      title: 'Sign in to continue',
      hint: 'This needs an account.',
    },
    forbidden: {
      title: 'This is not allowed',
      hint: 'It is not available here or to this account.',
    },
    notFound: { title: 'Not found', hint: 'It may have been removed.' },
    invalid: {
      title: 'Something is not valid',
      hint: 'Check what you entered and try again.',
    },
    conflict: {
      title: 'This has already changed',
      hint: 'Refresh to see how it stands now.',
    },
    tooLarge: { title: 'This is too large', hint: 'Choose something smaller.' },
    rateLimited: {
      title: 'Too many requests',
      hint: 'Wait a little, then try again.',
    },
    unavailable: {
      title: 'This is not available now',
      hint: 'Try again later.',
    },
    server: { title: 'Something went wrong', hint: 'Try again in a moment.' },
  },
};

export const ko: Translation<typeof en> = {
  appName: '빌라',
  sample: '샘플 데이터: 실제 시세와 매물이 아닙니다',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  save: '저장',
  done: '완료',
  clear: '지우기',
  retry: '다시 시도',
  loading: '불러오는 중',
  menu: '메뉴 열기',
  share: '공유',
  linkCopied: '링크를 복사했습니다',
  signIn: '로그인',
  signInHint: '찜, 매물 등록, 상담 신청',
  openSettings: '설정 열기',
  offlineAsOf: '오프라인 상태입니다. {{date}}에 저장된 내용입니다.',
  staleAsOf: '새로 고치지 못했습니다. {{date}}에 저장된 내용입니다.',
  screens: {
    map: '지도',
    search: '검색',
    prices: '시세',
    trends: '트렌드',
    me: '마이페이지',
    suggestions: '추천 분양',
    compare: '매물 비교',
    post: '매물 등록',
    commute: '출퇴근 설정',
    about: '데이터 안내',
    moderation: '신고 관리',
  },
  language: '언어',
  appearance: {
    label: '화면 테마',
    system: '자동',
    light: '밝게',
    dark: '어둡게',
  },
  areaUnit: '면적 단위',
  change: {
    up: '{{percent}} 상승',
    down: '{{percent}} 하락',
    flat: '보합',
    unknown: '비교 자료 없음',
  },
  money: {
    example: '예: 2억 4500',
    unreadable: '2억 4500, 24,500만, 245,000,000처럼 입력해 주세요.',
    ambiguous:
      '금액이 두 가지로 읽힙니다. 만, 천만, 원 같은 단위를 붙여 주세요.',
  },
  notANumber: '숫자로 입력해 주세요.',
  missingPage: {
    title: '없는 페이지입니다',
    hint: '오래되었거나 잘못된 링크일 수 있습니다.',
    action: '지도로 가기',
  },
  otherAccount:
    '다른 계정으로 로그인해 전송하지 않았습니다. 이 계정으로 보내려면 다시 시도해 주세요.',
  failure: {
    offline: {
      title: '오프라인 상태입니다',
      hint: '연결을 확인하고 다시 시도해 주세요.',
    },
    timeout: {
      title: '서버 응답이 늦습니다',
      hint: '잠시 후 다시 시도해 주세요.',
    },
    unauthorized: {
      title: '로그인이 필요합니다',
      hint: '로그인 후 이용할 수 있습니다.',
    },
    forbidden: {
      title: '이용할 수 없습니다',
      hint: '이 지역이나 계정에는 제공되지 않습니다.',
    },
    notFound: { title: '찾을 수 없습니다', hint: '삭제되었을 수 있습니다.' },
    invalid: {
      title: '입력 내용이 올바르지 않습니다',
      hint: '확인 후 다시 시도해 주세요.',
    },
    conflict: {
      title: '이미 변경된 내용입니다',
      hint: '새로 고쳐 현재 상태를 확인해 주세요.',
    },
    tooLarge: {
      title: '용량이 너무 큽니다',
      hint: '더 작은 것을 선택해 주세요.',
    },
    rateLimited: {
      title: '요청이 너무 많습니다',
      hint: '잠시 기다린 후 다시 시도해 주세요.',
    },
    unavailable: {
      title: '지금은 이용할 수 없습니다',
      hint: '나중에 다시 시도해 주세요.',
    },
    server: { title: '문제가 생겼습니다', hint: '잠시 후 다시 시도해 주세요.' },
  },
};
