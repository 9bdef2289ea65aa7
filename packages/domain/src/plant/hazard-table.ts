import type { LocalizedText } from './note';

export type HazardLevel = 'highlyToxic' | 'toxic' | 'caution';

export interface Hazard {
  level: HazardLevel;
  text: LocalizedText;
  /** Separated by white space. One harmful species is enough to list its genus. */
  genera: string;
}

/** Model-labelled, in descending order of `level`. A genus that is absent has unknown toxicity. */
export const HAZARDS: Hazard[] = [
  {
    level: 'highlyToxic',
    text: {
      en: 'Even a small amount can be fatal if swallowed. Don’t pick or handle it.',
      ko: '조금만 삼켜도 목숨이 위험할 수 있어요. 꺾거나 만지지 마세요.',
      ja: '少量でも口にすると命に関わるおそれがあります。摘んだり触ったりしないでください。',
    },
    genera: `Abrus Aconitum Adonis Atropa Brugmansia Cicuta Colchicum Conium Convallaria Coriaria
      Daphne Datura Delphinium Digitalis Gelsemium Helleborus Hyoscyamus Nerium Nicotiana Ricinus
      Scopolia Taxus Toxicoscordion Veratrum Zigadenus`,
  },
  {
    level: 'highlyToxic',
    text: {
      en: 'Swallowing it can cause serious poisoning. Keep children and pets away.',
      ko: '삼키면 심한 중독을 일으킬 수 있어요. 아이와 반려동물이 가까이 가지 않게 해 주세요.',
      ja: '口にすると重い中毒を起こすおそれがあります。子どもやペットを近づけないでください。',
    },
    genera: `Actaea Ageratina Apocynum Arum Catharanthus Corynocarpus Cucurbita Glottidium
      Illicium Kalmia Laburnum Melia Menispermum Myoporum Phytolacca Pieris Podophyllum Sesbania
      Sophora`,
  },
  {
    level: 'toxic',
    text: {
      en: 'Touching any part can cause a severe, blistering rash. Wash with soap and water at once.',
      ko: '스치기만 해도 심한 발진과 물집이 생길 수 있어요. 닿았다면 바로 비누와 물로 씻으세요.',
      ja: '触れるだけで激しいかぶれや水ぶくれを起こすことがあります。触れたらすぐ石けんと水で洗ってください。',
    },
    genera: 'Toxicodendron',
  },
  {
    level: 'toxic',
    text: {
      en: 'The sap can irritate skin, and the plant is harmful if eaten.',
      ko: '즙이 피부를 자극할 수 있고, 먹으면 해로워요.',
      ja: '汁で皮膚がかぶれることがあり、口にすると有害です。',
    },
    genera: `Agave Ailanthus Anagallis Anemone Argemone Asclepias Caltha Caulophyllum Chelidonium
      Clematis Croton Enemion Euphorbia Ficaria Hedera Helenium Hepatica Hyacinthoides Hylomecon
      Iris Jatropha Lantana Narcissus Ornithogalum Plumeria Pulsatilla Ranunculus Sanguinaria
      Schinus Stillingia Stylophorum Triadica`,
  },
  {
    level: 'toxic',
    text: {
      en: 'Its needle-like crystals burn and swell the mouth and throat, and can irritate skin.',
      ko: '바늘 같은 결정이 있어 입과 목이 타는 듯 아프고 부어요. 피부도 자극할 수 있어요.',
      ja: '針状の結晶を含み、口やのどに激しい痛みと腫れを起こします。皮膚も刺激することがあります。',
    },
    genera: `Arisaema Arum Calla Colocasia Lysichiton Monstera Parthenocissus Peltandra Pinellia
      Pistia Symplocarpus Zantedeschia`,
  },
  {
    level: 'toxic',
    text: {
      en: 'In many species the leaves, flowers and nectar cause vomiting, dizziness and a slow heartbeat.',
      ko: '많은 종의 잎과 꽃, 꿀이 구토와 어지럼증을 일으키고 맥박을 느리게 해요.',
      ja: '多くの種で、葉や花、蜜が嘔吐やめまい、徐脈を引き起こします。',
    },
    genera: 'Chamaedaphne Phyllodoce Rhododendron',
  },
  {
    level: 'toxic',
    text: {
      en: 'It contains substances that can damage the liver or kidneys if swallowed.',
      ko: '삼키면 간이나 콩팥을 해칠 수 있는 성분이 들어 있어요.',
      ja: '口にすると肝臓や腎臓を傷めるおそれのある成分を含みます。',
    },
    genera: `Aristolochia Arnoglossum Asarum Borago Brachyglottis Buglossoides Cynoglossum
      Delairea Echium Erechtites Eupatorium Eutrochium Hackelia Heliotropium Hexastylis Jacobaea
      Larrea Lithospermum Mertensia Myosotis Packera Petasites Pittocaulon Senecio Symphytum
      Teucrium Tussilago Xanthium`,
  },
  {
    level: 'toxic',
    text: {
      en: 'The fronds contain a substance that can cause cancer, and are harmful if eaten.',
      ko: '잎에 암을 일으킬 수 있는 성분이 있어 그대로 먹으면 해로워요.',
      ja: '葉に発がん性のある成分を含み、そのまま口にすると有害です。',
    },
    genera: 'Pteridium',
  },
  {
    level: 'toxic',
    text: {
      en: 'The seeds, leaves or unripe fruit can release cyanide when chewed.',
      ko: '씨나 잎, 덜 익은 열매를 씹으면 청산 성분이 나올 수 있어요.',
      ja: '種や葉、未熟な実をかむと青酸が生じることがあります。',
    },
    genera: 'Amelanchier Eriobotrya Heteromeles Linum Malus Nandina Prunus Pyrus Sambucus Sorghum',
  },
  {
    level: 'toxic',
    text: {
      en: 'The fruit or seeds can cause vomiting, cramps or worse. Other parts may be harmful too.',
      ko: '열매나 씨가 구토와 복통, 또는 더 심한 증상을 일으킬 수 있어요. 다른 부분도 해로울 수 있어요.',
      ja: '実や種は嘔吐や腹痛、さらに重い症状を起こすことがあります。ほかの部分も有害なおそれがあります。',
    },
    genera: `Aesculus Albizia Baptisia Caesalpinia Calycanthus Celastrus Cocculus Cytisus
      Echinocystis Erythrina Euonymus Frangula Genista Ginkgo Ilex Ipomoea Lathyrus Leucaena
      Ligustrum Lonicera Lupinus Maianthemum Marah Mirabilis Paris Phoradendron Polygonatum
      Rhamnus Rivina Robinia Sapindus Senna Solanum Spartium Styrax Symphoricarpos Ulex Ungnadia
      Viburnum Viscum Wisteria`,
  },
  {
    level: 'toxic',
    text: {
      en: 'It is poisonous if eaten.',
      ko: '먹으면 중독을 일으켜요.',
      ja: '口にすると中毒を起こします。',
    },
    genera: `Amaryllis Aquilegia Capnoides Cephalanthus Cooperia Corydalis Dicentra Dryopteris
      Equisetum Erysimum Eschscholzia Fritillaria Fumaria Galanthus Glaucium Huperzia Hydrangea
      Hydrastis Lamprocapnos Lobelia Lophophora Lycopodium Lycoris Nuphar Nymphaea Othocallis
      Pachysandra Pancratium Papaver Securigera Spigelia Tanacetum Tephrosia Thuja Vinca`,
  },
  {
    level: 'toxic',
    text: {
      en: 'Some plants of this genus, or some of their parts, are poisonous if eaten.',
      ko: '같은 속 식물 중에는 종류나 부위에 따라 먹으면 중독을 일으키는 것이 있어요.',
      ja: 'この属には、種類や部位によって口にすると中毒を起こすものがあります。',
    },
    genera: `Acacia Ambrosia Artemisia Baccharis Berteroa Brassica Buddleja Chaerophyllum
      Chamaecyparis Chenopodium Dioscorea Disporum Fraxinus Gleditsia Hemerocallis Heracleum
      Juniperus Melilotus Mentha Oenanthe Opuntia Oxalis Paeonia Paulownia Pedicularis Punica
      Salsola Sanicula Sedum Sisymbrium Thalictrum Vicia`,
  },
  {
    level: 'caution',
    text: {
      en: 'It is easily confused with deadly plants.',
      ko: '맹독성 식물과 헷갈리기 쉬워요.',
      ja: '猛毒の植物と間違えやすいので注意してください。',
    },
    genera: `Aegopodium Allium Angelica Artemisia Camassia Chaerophyllum Cryptotaenia Daucus
      Foeniculum Hosta Lomatium Oenanthe Osmorhiza Pastinaca Sphenosciadium Symphytum Torilis`,
  },
  {
    level: 'caution',
    text: {
      en: 'It can make skin burn or blister in sunlight.',
      ko: '피부가 햇빛에 화상을 입거나 물집이 잡히게 할 수 있어요.',
      ja: '日光に当たった皮膚に、やけどのような炎症を起こすことがあります。',
    },
    genera: `Aegopodium Angelica Daucus Eryngium Ficus Heracleum Hypericum Pastinaca Ptelea
      Tagetes`,
  },
  {
    level: 'caution',
    text: {
      en: 'Its stinging hairs cause burning pain and a rash, which can be severe. Don’t touch it.',
      ko: '쏘는 털에 닿으면 몹시 따갑고 발진이 생기며 심해질 수도 있어요. 만지지 마세요.',
      ja: '刺毛に触れると強い痛みと発疹が出て、重くなることもあります。触らないでください。',
    },
    genera: 'Cnidoscolus Laportea Urtica',
  },
  {
    level: 'caution',
    text: {
      en: 'Its sap, hairs or pollen can irritate skin or cause an allergic reaction.',
      ko: '즙이나 털, 꽃가루가 피부를 자극하거나 알레르기를 일으킬 수 있어요.',
      ja: '汁や毛、花粉が皮膚を刺激したり、アレルギーを起こしたりすることがあります。',
    },
    genera: `Abies Achillea Allium Ambrosia Ampelopsis Aralia Arctium Asparagus Campsis Capsicum
      Chrysanthemum Cichorium Cissus Cupressus Cynara Cypripedium Ginkgo Helianthus Humulus Inula
      Juglans Lepidium Leucanthemum Lilium Mangifera Matricaria Parthenium Persicaria Phacelia
      Polygonum Primula Pueraria Raphanus Rhus Rumex Solidago Umbellularia Vitis`,
  },
  {
    level: 'caution',
    text: {
      en: 'Some plants of this genus, or some of their parts, can make people or animals ill if eaten.',
      ko: '같은 속 식물 중에는 종류나 부위에 따라 사람이나 동물이 먹으면 탈이 나는 것이 있어요.',
      ja: 'この属には、種類や部位によって人や動物が口にすると体調を崩すものがあります。',
    },
    genera: `Abutilon Acer Alisma Aloe Amorpha Anthoxanthum Arctostaphylos Atriplex Avena
      Avicennia Berberis Calystegia Capparis Carnegiea Chamaecrista Convolvulus Cornus Crassula
      Cyperus Dendrolycopodium Diphasiastrum Eichhornia Erigeron Eriogonum Fagus Fallopia Galium
      Glechoma Gutierrezia Hesperis Hordeum Hydrocotyle Impatiens Lactuca Larix Lavandula Lilium
      Lolium Lotus Ludwigia Lycium Marrubium Menyanthes Myriophyllum Nasturtium Paspalum Penstemon
      Phalaris Picea Pinus Pseudotsuga Quercus Rhinanthus Rosmarinus Rubus Rumex Sagittaria Salvia
      Saponaria Sicyos Sorbus Spinulum Tribulus Trifolium Trillium Tropaeolum Vaccinium Valeriana
      Valerianella Zea`,
  },
];
