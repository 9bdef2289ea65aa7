import type { NamedEntity } from '@hiking/domain/locale';

/** The national forest trails of the Korea Forest Service. */
export const FOREST_TRAILS: (NamedEntity & { id: string })[] = [
  {
    id: 'baekdudaegan-trail',
    name: '백두대간 트레일',
    names: { en: 'Baekdudaegan Trail', ja: '白頭大幹トレイル' },
  },
  {
    id: 'daegwallyeong-forest-trail',
    name: '대관령 숲길',
    names: { en: 'Daegwallyeong Forest Trail', ja: '大関嶺の森の道' },
  },
  {
    id: 'dmz-punchbowl-trail',
    name: 'DMZ 펀치볼 둘레길',
    names: { en: 'DMZ Punchbowl Trail', ja: 'DMZパンチボウル・トレイル' },
  },
  {
    id: 'jirisan-dulle-gil',
    name: '지리산 둘레길',
    names: { en: 'Jirisan Dulle-gil', ja: '智異山トゥルレキル' },
  },
  {
    id: 'naepo-culture-forest-trail',
    name: '내포문화숲길',
    names: { en: 'Naepo Culture Forest Trail', ja: '内浦文化の森の道' },
  },
  {
    id: 'uljin-geumgang-pine-trail',
    name: '울진 금강소나무 숲길',
    names: { en: 'Uljin Geumgang Pine Trail', ja: '蔚珍金剛松の森の道' },
  },
];

export function findForestTrailByName(name: string) {
  const removeSpaces = (text: string) => text.replaceAll(' ', '');
  return FOREST_TRAILS.find((forestTrail) => removeSpaces(forestTrail.name) === removeSpaces(name));
}
