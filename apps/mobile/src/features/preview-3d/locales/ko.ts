import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  open: '3D 미리보기',
  title: '3D 미리보기',
  loading: '지형을 만들고 있어요…',
  scene: '{{name}} 3D 화면',
  approximate: '코스 고도로 추정한 지형',
  controls: {
    play: '재생',
    pause: '일시정지',
    replay: '다시 재생',
    mute: '음성 안내 끄기',
    unmute: '음성 안내 켜기',
    speed: '재생 속도: {{speed}}배',
    position: '코스 위 위치',
    progress: '{{distance}} / {{length}}',
    altitude: '고도 {{elevation}}',
  },
  narration: {
    intro: '{{distance}} 동안 {{gain}}를 오르는 {{mountain}} 코스예요.',
    climb: '가장 가파른 구간이에요. {{distance}} 동안 {{height}}를 올라요.',
    descent: '{{distance}} 동안 {{height}}를 내려가요. 발밑을 조심하세요.',
    gentle: '앞으로 {{distance}} 동안 완만한 길이에요.',
    halfway: '절반을 왔어요. 고도는 {{elevation}}예요.',
    highest: '코스에서 가장 높은 곳, 해발 {{elevation}}예요.',
    summit: '해발 {{elevation}}, {{mountain}} 정상이에요.',
    loopEnd: '출발한 곳으로 돌아왔어요.',
    end: '해발 {{elevation}}에서 코스가 끝나요.',
    namedPoint: '{{sentence}} {{name}} 근처예요.',
    points: {
      viewpoint: '전망대가 있어요.',
      spring: '샘터가 있어요.',
      campsite: '야영장이 있어요.',
      shelter: '쉬어 갈 곳이 있어요.',
    },
  },
  spokenUnits: { km: '킬로미터', m: '미터', mi: '마일', ft: '피트' },
};
