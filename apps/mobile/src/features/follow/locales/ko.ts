import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  distanceLeft: '남은 거리',
  climbLeft: '남은 오르막',
  arrival: '도착 예정',
  progress: '코스 진행률',
  waitingForPosition: '현재 위치를 찾고 있어요',
  approaching: '코스까지 {{distance}}',
  arrived: '코스 끝에 도착했어요',
  offRoute: {
    title: '코스를 벗어났어요',
    notification: '지도를 보고 코스로 돌아가세요.',
    distance: '코스에서 {{distance}} 벗어남',
  },
  lateArrival: {
    title: '해가 진 뒤에 도착할 수 있어요',
    notification: '지금 속도라면 {{time}}에 도착해요. 오늘 해는 {{sunset}}에 져요.',
    summary: '일몰({{sunset}}) 후 도착 예상',
  },
  lateReturn: {
    title: '해 지기 전에 못 내려올 수 있어요',
    notification:
      '지금 속도로 정상에 다녀오면 {{time}}에 하산을 마쳐요. 오늘 해는 {{sunset}}에 져요.',
    summary: '일몰 후 {{time}} 하산 완료 예상',
  },
  returnTime: '{{time}} 하산 완료 예상',
  backToStart: {
    title: '출발점으로 돌아가기',
    description: '걸어온 길을 따라 출발점까지 안내해요.',
  },
  stopFollowing: '따라가기 끝내기',
};
