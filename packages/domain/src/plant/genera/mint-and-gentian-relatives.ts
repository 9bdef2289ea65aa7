import type { TaxonNote } from '../note';

export const MINT_AND_GENTIAN_RELATIVES: Record<string, TaxonNote> = {
  Ajuga: {
    names: { en: 'Bugleweed', ko: '조개나물속', ja: 'キランソウ属' },
    features: {
      en: 'Low herbs whose mostly blue flowers have a large lower lip.',
      ko: '낮게 자라며 대개 청보라색인 꽃의 아랫입술이 커요.',
      ja: '背は低く、多くは青紫色の花の下唇が大きく開きます。',
    },
  },
  Datura: {
    names: { en: 'Thorn apple', ko: '독말풀속', ja: 'チョウセンアサガオ属' },
    features: {
      en: 'Large, upright trumpet flowers and mostly spiny capsules.',
      ko: '큰 나팔 모양 꽃이 위를 향해 피고 열매에 대개 가시가 있어요.',
      ja: '大きなラッパ形の花が上向きに咲き、多くは実にとげがあります。',
    },
  },
  Digitalis: {
    names: { en: 'Foxglove', ko: '디기탈리스속', ja: 'ジギタリス属' },
    features: {
      en: 'Tall spikes of drooping, thimble-shaped flowers.',
      ko: '긴 꽃대에 골무 모양 꽃이 줄지어 늘어져요.',
      ja: '長い穂に筒形の花が並んで垂れます。',
    },
  },
  Galium: {
    names: { en: 'Bedstraw', ko: '갈퀴덩굴속', ja: 'ヤエムグラ属' },
    features: {
      en: 'Square stems, whorled leaves and tiny four-pointed flowers.',
      ko: '네모진 줄기에 잎이 돌려나고 네 갈래 잔꽃이 피어요.',
      ja: '四角い茎に葉が輪生し、4裂した小花が咲きます。',
    },
  },
  Gentiana: {
    names: { en: 'Gentian', ko: '용담속', ja: 'リンドウ属' },
    features: {
      en: 'Paired leaves and upright trumpets, mostly deep blue.',
      ko: '잎이 마주나고 대개 짙푸른 통꽃이 하늘을 향해 피어요.',
      ja: '葉は対生し、多くは濃い青の筒形の花が上向きに咲きます。',
    },
  },
  Glechoma: {
    names: { en: 'Ground ivy', ko: '긴병꽃풀속', ja: 'カキドオシ属' },
    features: {
      en: 'Aromatic creepers with round leaves and lipped violet flowers.',
      ko: '둥근 잎이 달린 줄기가 땅을 기고 보라색 입술 모양 꽃이 피어요.',
      ja: '丸い葉の茎が地をはい、紫の唇形の花が咲きます。',
    },
  },
  Lamium: {
    names: { en: 'Dead-nettle', ko: '광대수염속', ja: 'オドリコソウ属' },
    features: {
      en: 'Square stems with whorls of hooded flowers among paired leaves.',
      ko: '네모진 줄기의 잎겨드랑이에 입술 모양 꽃이 돌려 피어요.',
      ja: '四角い茎の葉の付け根に、唇形の花が輪になって咲きます。',
    },
  },
  Myosotis: {
    names: { en: 'Forget-me-not', ja: 'ワスレナグサ属' },
    features: {
      en: 'Coiled sprays of tiny, mostly blue flowers with a pale eye.',
      ko: '돌돌 말린 꽃대에 대개 하늘색인 잔꽃이 피어요.',
      ja: '巻いた花序に、多くは空色の小花が咲きます。',
    },
  },
  Patrinia: {
    names: { en: 'Patrinia', ko: '마타리속', ja: 'オミナエシ属' },
    features: {
      en: 'Flat sprays of tiny yellow or white flowers in late summer.',
      ko: '늦여름에 노랑이나 흰 잔꽃이 편평하게 모여 피어요.',
      ja: '晩夏に黄や白の小花が平らに集まって咲きます。',
    },
  },
  Pedicularis: {
    names: { en: 'Lousewort', ko: '송이풀속', ja: 'シオガマギク属' },
    features: {
      en: 'Mountain herbs with often fern-like leaves and beaked flowers.',
      ko: '잎이 흔히 깃꼴이고 부리처럼 굽은 꽃이 피는 산지의 풀이에요.',
      ja: '葉は多くが羽状で、くちばし形の花が咲く山の草です。',
    },
  },
  Plantago: {
    names: { en: 'Plantain', ko: '질경이속', ja: 'オオバコ属' },
    features: {
      en: 'Rosettes of ribbed leaves with leafless spikes, often on paths.',
      ko: '길 위에 흔하며 세로맥이 뚜렷한 잎 사이로 꽃이삭이 서요.',
      ja: '道に多く、縦の脈が目立つ葉の間から花穂が立ちます。',
    },
  },
  Prunella: {
    names: { en: 'Selfheal', ko: '꿀풀속', ja: 'ウツボグサ属' },
    features: {
      en: 'Low herbs with hooded flowers in a short, dense head.',
      ko: '짧고 굵은 이삭에 입술 모양 꽃이 빽빽이 피어요.',
      ja: '太く短い穂に唇形の花が密に咲きます。',
    },
  },
  Salvia: {
    names: { en: 'Sage', ko: '배암차즈기속', ja: 'アキギリ属' },
    features: {
      en: 'Square stems and spikes of wide-open, two-lipped flowers.',
      ko: '네모진 줄기에 입을 크게 벌린 듯한 꽃이 층층이 피어요.',
      ja: '四角い茎に、大きく口を開けた唇形の花が段になって咲きます。',
    },
  },
  Solanum: {
    names: { en: 'Nightshade', ko: '가지속', ja: 'ナス属' },
    features: {
      en: 'Star-shaped flowers with a yellow cone of stamens, then berries.',
      ko: '별 모양 꽃 가운데에 노란 수술이 모이고 둥근 열매가 달려요.',
      ja: '星形の花の中心に黄色い雄しべが集まり、丸い実がつきます。',
    },
  },
  Verbascum: {
    names: { en: 'Mullein', ko: '우단담배풀속', ja: 'モウズイカ属' },
    features: {
      en: 'Often woolly rosettes with a tall spike of five-lobed flowers.',
      ko: '흔히 털이 많은 잎 사이에서 긴 꽃대가 곧게 올라와요.',
      ja: '多くは毛深い葉の間から、長い花穂が直立します。',
    },
  },
  Veronica: {
    names: { en: 'Speedwell', ko: '개불알풀속', ja: 'クワガタソウ属' },
    features: {
      en: 'Small, four-lobed flowers with two stamens, mostly blue.',
      ko: '수술이 두 개인 네 갈래 잔꽃이 대개 푸르게 피어요.',
      ja: '雄しべが2本の4裂した小花が、多くは青く咲きます。',
    },
  },
};
