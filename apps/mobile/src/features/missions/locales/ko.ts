import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '미션',
  updating: '최근 산행을 반영하고 있어요…',
  offline: '오프라인 상태예요. 마지막으로 확인한 진행 상황이에요.',
  unsentRecords: '최근 변경 사항은 백업이 끝나면 반영돼요.',
  badgesEarned: '획득한 배지',
  noBadges: '어느 산이든 정상에 오르면 첫 배지를 받아요.',
  badgeEarned: '배지 획득',
  badgeName: '{{series}}\u00a0· {{tier}}',
  earnedOn: '{{date}} 획득',
  locked: '미획득',
  complete: '완료',
  nextGoal: '다음 목표',
  tierSelector: '배지 등급',
  tiers: { green: '그린', bronze: '브론즈', silver: '실버', gold: '골드', diamond: '다이아몬드' },
  series: {
    distance: {
      title: '누적 거리',
      goal: '누적 {{distance}} 걷기',
      remainder: '{{amount}} 남음',
      rule: '직접 기록한 산행과 가져온 산행이 모두 포함돼요. 차량·자전거 구간은 빠지고, 같은 산행을 두 번 기록해도 한 번만 계산해요.',
    },
    summit: {
      title: '정상 수집가',
      goal_other: '정상 {{count}}곳 오르기',
      remainder: '{{amount}}곳 남음',
      rule: '정상에서 {{summitRadius}} 이내를 지나면 인정돼요. 같은 정상은 한 번만 계산해요.',
    },
    top100: {
      title: '100대 명산',
      goal_other: '명산 {{count}}곳 완등하기',
      remainder: '{{amount}}곳 남음',
      rule: '100대 명산의 정상에서 {{summitRadius}} 이내를 지나면 자동으로 완등 처리돼요.',
    },
    forestTrail: {
      title: '숲길 여행자',
      goal_other: '국가숲길 {{count}}개 구간 완주하기',
      remainder: '{{amount}}개 남음',
      rule: '국가숲길 한 구간의 {{percent}}% 이상을 걸으면 완주예요. 여러 번에 나눠 걸어도 돼요.',
    },
    global: {
      title: '월드 하이커',
      goal_other: '{{count}}개국에서 산행하기',
      remainder: '{{amount}}개국 남음',
      rule: '한 번의 산행에서 {{countryDistance}} 이상 걸은 나라가 인정돼요. 살고 있는 나라도 포함돼요.',
    },
  },
  lists: {
    climbed: '오른 산',
    notClimbed: '남은 산',
    countries: '다녀온 나라',
    walkedSections: '내가 걸은 구간',
    forestTrails: '국가숲길',
    climbedOn: '{{date}} 완등',
    firstHikeOn: '{{date}} 첫 산행',
    sectionCount_other: '{{count}}개 구간 중 {{completeCount}}개',
  },
  empty: {
    title: '아직 반영된 산행이 없어요',
    message: '산행을 기록하거나 GPX 파일로 지난 산행을 가져와 보세요.',
    action: '산 찾아보기',
  },
};
