import type { LocalizedNames } from '../locale';

interface Family {
  names: LocalizedNames;
  /** Separated by white space. */
  genera: string;
}

/** Model-labelled, following APG IV and PPG I. */
const FAMILIES: Record<string, Family> = {
  Actinidiaceae: {
    names: { en: 'Kiwi family', ko: '다래나무과', ja: 'マタタビ科' },
    genera: 'Actinidia',
  },
  Amaryllidaceae: {
    names: { en: 'Amaryllis family', ko: '수선화과', ja: 'ヒガンバナ科' },
    genera: 'Allium Lycoris Narcissus',
  },
  Anacardiaceae: {
    names: { en: 'Sumac family', ko: '옻나무과', ja: 'ウルシ科' },
    genera: 'Rhus Toxicodendron',
  },
  Apiaceae: {
    names: { en: 'Carrot family', ko: '산형과', ja: 'セリ科' },
    genera: 'Angelica Cicuta Conium Daucus Heracleum',
  },
  Apocynaceae: {
    names: { en: 'Dogbane family', ko: '협죽도과', ja: 'キョウチクトウ科' },
    genera: 'Asclepias Vinca',
  },
  Aquifoliaceae: {
    names: { en: 'Holly family', ko: '감탕나무과', ja: 'モチノキ科' },
    genera: 'Ilex',
  },
  Araceae: {
    names: { en: 'Arum family', ko: '천남성과', ja: 'サトイモ科' },
    genera: 'Arisaema Arum Symplocarpus',
  },
  Araliaceae: {
    names: { en: 'Ivy family', ko: '두릅나무과', ja: 'ウコギ科' },
    genera: 'Aralia Hedera',
  },
  Aristolochiaceae: {
    names: { en: 'Birthwort family', ko: '쥐방울덩굴과', ja: 'ウマノスズクサ科' },
    genera: 'Asarum',
  },
  Asparagaceae: {
    names: { en: 'Asparagus family', ko: '비짜루과', ja: 'クサスギカズラ科' },
    genera: 'Convallaria Hosta Hyacinthoides Maianthemum Polygonatum',
  },
  Asphodelaceae: { names: { en: 'Asphodel family', ja: 'ツルボラン科' }, genera: 'Hemerocallis' },
  Aspleniaceae: {
    names: { en: 'Spleenwort family', ko: '꼬리고사리과', ja: 'チャセンシダ科' },
    genera: 'Asplenium',
  },
  Asteraceae: {
    names: { en: 'Daisy family', ko: '국화과', ja: 'キク科' },
    genera: `Achillea Anaphalis Arctium Artemisia Aster Bellis Centaurea Chrysanthemum Cichorium
      Cirsium Echinacea Erigeron Eupatorium Helianthus Leucanthemum Petasites Rudbeckia
      Solidago Tanacetum Taraxacum Tussilago`,
  },
  Balsaminaceae: {
    names: { en: 'Balsam family', ko: '봉선화과', ja: 'ツリフネソウ科' },
    genera: 'Impatiens',
  },
  Berberidaceae: {
    names: { en: 'Barberry family', ko: '매자나무과', ja: 'メギ科' },
    genera: 'Berberis Epimedium Nandina Podophyllum',
  },
  Betulaceae: {
    names: { en: 'Birch family', ko: '자작나무과', ja: 'カバノキ科' },
    genera: 'Alnus Betula Carpinus Corylus',
  },
  Boraginaceae: {
    names: { en: 'Borage family', ko: '지치과', ja: 'ムラサキ科' },
    genera: 'Echium Myosotis Symphytum',
  },
  Brassicaceae: {
    names: { en: 'Mustard family', ko: '십자화과', ja: 'アブラナ科' },
    genera: 'Alliaria Capsella',
  },
  Campanulaceae: {
    names: { en: 'Bellflower family', ko: '초롱꽃과', ja: 'キキョウ科' },
    genera: 'Campanula Platycodon',
  },
  Caprifoliaceae: {
    names: { en: 'Honeysuckle family', ko: '인동과', ja: 'スイカズラ科' },
    genera: 'Lonicera Patrinia Weigela',
  },
  Caryophyllaceae: {
    names: { en: 'Pink family', ko: '석죽과', ja: 'ナデシコ科' },
    genera: 'Lychnis Silene',
  },
  Celastraceae: {
    names: { en: 'Spindle family', ko: '노박덩굴과', ja: 'ニシキギ科' },
    genera: 'Celastrus Euonymus',
  },
  Colchicaceae: {
    names: { en: 'Colchicum family', ko: '콜키쿰과', ja: 'イヌサフラン科' },
    genera: 'Colchicum Disporum',
  },
  Commelinaceae: {
    names: { en: 'Spiderwort family', ko: '닭의장풀과', ja: 'ツユクサ科' },
    genera: 'Commelina',
  },
  Convolvulaceae: {
    names: { en: 'Bindweed family', ko: '메꽃과', ja: 'ヒルガオ科' },
    genera: 'Calystegia',
  },
  Cornaceae: {
    names: { en: 'Dogwood family', ko: '층층나무과', ja: 'ミズキ科' },
    genera: 'Cornus',
  },
  Crassulaceae: {
    names: { en: 'Stonecrop family', ko: '돌나물과', ja: 'ベンケイソウ科' },
    genera: 'Sedum',
  },
  Cupressaceae: {
    names: { en: 'Cypress family', ko: '측백나무과', ja: 'ヒノキ科' },
    genera: 'Juniperus',
  },
  Dennstaedtiaceae: {
    names: { en: 'Bracken family', ko: '잔고사리과', ja: 'コバノイシカグマ科' },
    genera: 'Pteridium',
  },
  Droseraceae: {
    names: { en: 'Sundew family', ko: '끈끈이귀개과', ja: 'モウセンゴケ科' },
    genera: 'Drosera',
  },
  Dryopteridaceae: {
    names: { en: 'Wood fern family', ko: '관중과', ja: 'オシダ科' },
    genera: 'Dryopteris Polystichum',
  },
  Elaeagnaceae: {
    names: { en: 'Oleaster family', ko: '보리수나무과', ja: 'グミ科' },
    genera: 'Elaeagnus',
  },
  Equisetaceae: {
    names: { en: 'Horsetail family', ko: '속새과', ja: 'トクサ科' },
    genera: 'Equisetum',
  },
  Ericaceae: {
    names: { en: 'Heath family', ko: '진달래과', ja: 'ツツジ科' },
    genera: 'Arctostaphylos Calluna Empetrum Kalmia Monotropa Rhododendron Vaccinium',
  },
  Euphorbiaceae: {
    names: { en: 'Spurge family', ko: '대극과', ja: 'トウダイグサ科' },
    genera: 'Euphorbia',
  },
  Fabaceae: {
    names: { en: 'Pea family', ko: '콩과', ja: 'マメ科' },
    genera: `Albizia Cytisus Lespedeza Lotus Lupinus Pueraria Robinia Trifolium Ulex Vicia
      Wisteria`,
  },
  Fagaceae: {
    names: { en: 'Beech family', ko: '참나무과', ja: 'ブナ科' },
    genera: 'Castanea Fagus Quercus',
  },
  Gentianaceae: {
    names: { en: 'Gentian family', ko: '용담과', ja: 'リンドウ科' },
    genera: 'Gentiana',
  },
  Geraniaceae: {
    names: { en: 'Geranium family', ko: '쥐손이풀과', ja: 'フウロソウ科' },
    genera: 'Geranium',
  },
  Ginkgoaceae: {
    names: { en: 'Ginkgo family', ko: '은행나무과', ja: 'イチョウ科' },
    genera: 'Ginkgo',
  },
  Hydrangeaceae: {
    names: { en: 'Hydrangea family', ko: '수국과', ja: 'アジサイ科' },
    genera: 'Hydrangea',
  },
  Hypericaceae: {
    names: { en: 'St John’s wort family', ko: '물레나물과', ja: 'オトギリソウ科' },
    genera: 'Hypericum',
  },
  Iridaceae: { names: { en: 'Iris family', ko: '붓꽃과', ja: 'アヤメ科' }, genera: 'Iris' },
  Lamiaceae: {
    names: { en: 'Mint family', ko: '꿀풀과', ja: 'シソ科' },
    genera: 'Ajuga Callicarpa Glechoma Lamium Prunella Salvia',
  },
  Lardizabalaceae: {
    names: { en: 'Akebia family', ko: '으름덩굴과', ja: 'アケビ科' },
    genera: 'Akebia',
  },
  Lauraceae: {
    names: { en: 'Laurel family', ko: '녹나무과', ja: 'クスノキ科' },
    genera: 'Lindera',
  },
  Liliaceae: {
    names: { en: 'Lily family', ko: '백합과', ja: 'ユリ科' },
    genera: 'Erythronium Lilium',
  },
  Lycopodiaceae: {
    names: { en: 'Clubmoss family', ko: '석송과', ja: 'ヒカゲノカズラ科' },
    genera: 'Lycopodium',
  },
  Lythraceae: {
    names: { en: 'Loosestrife family', ko: '부처꽃과', ja: 'ミソハギ科' },
    genera: 'Lythrum',
  },
  Magnoliaceae: {
    names: { en: 'Magnolia family', ko: '목련과', ja: 'モクレン科' },
    genera: 'Liriodendron Magnolia',
  },
  Malvaceae: {
    names: { en: 'Mallow family', ko: '아욱과', ja: 'アオイ科' },
    genera: 'Hibiscus Malva Tilia',
  },
  Melanthiaceae: {
    names: { en: 'Bunchflower family', ko: '여로과', ja: 'シュロソウ科' },
    genera: 'Paris Trillium Veratrum',
  },
  Meliaceae: {
    names: { en: 'Mahogany family', ko: '멀구슬나무과', ja: 'センダン科' },
    genera: 'Melia',
  },
  Moraceae: {
    names: { en: 'Mulberry family', ko: '뽕나무과', ja: 'クワ科' },
    genera: 'Broussonetia Morus',
  },
  Oleaceae: {
    names: { en: 'Olive family', ko: '물푸레나무과', ja: 'モクセイ科' },
    genera: 'Fraxinus Ligustrum',
  },
  Onagraceae: {
    names: { en: 'Willowherb family', ko: '바늘꽃과', ja: 'アカバナ科' },
    genera: 'Chamerion Oenothera',
  },
  Onocleaceae: {
    names: { en: 'Sensitive fern family', ko: '야산고비과', ja: 'コウヤワラビ科' },
    genera: 'Matteuccia',
  },
  Orchidaceae: {
    names: { en: 'Orchid family', ko: '난초과', ja: 'ラン科' },
    genera: 'Cymbidium Cypripedium',
  },
  Orobanchaceae: {
    names: { en: 'Broomrape family', ko: '열당과', ja: 'ハマウツボ科' },
    genera: 'Pedicularis',
  },
  Osmundaceae: {
    names: { en: 'Royal fern family', ko: '고비과', ja: 'ゼンマイ科' },
    genera: 'Osmunda Osmundastrum',
  },
  Oxalidaceae: {
    names: { en: 'Wood sorrel family', ko: '괭이밥과', ja: 'カタバミ科' },
    genera: 'Oxalis',
  },
  Papaveraceae: {
    names: { en: 'Poppy family', ko: '양귀비과', ja: 'ケシ科' },
    genera: `Chelidonium Corydalis Dicentra Eschscholzia Hylomecon Lamprocapnos Papaver
      Sanguinaria`,
  },
  Paulowniaceae: {
    names: { en: 'Paulownia family', ko: '오동나무과', ja: 'キリ科' },
    genera: 'Paulownia',
  },
  Phytolaccaceae: {
    names: { en: 'Pokeweed family', ko: '자리공과', ja: 'ヤマゴボウ科' },
    genera: 'Phytolacca',
  },
  Pinaceae: {
    names: { en: 'Pine family', ko: '소나무과', ja: 'マツ科' },
    genera: 'Abies Larix Picea Pinus Pseudotsuga Tsuga',
  },
  Plantaginaceae: {
    names: { en: 'Plantain family', ko: '질경이과', ja: 'オオバコ科' },
    genera: 'Digitalis Plantago Veronica',
  },
  Poaceae: { names: { en: 'Grass family', ko: '벼과', ja: 'イネ科' }, genera: 'Miscanthus' },
  Polygonaceae: {
    names: { en: 'Knotweed family', ko: '마디풀과', ja: 'タデ科' },
    genera: 'Fallopia Persicaria',
  },
  Primulaceae: {
    names: { en: 'Primrose family', ko: '앵초과', ja: 'サクラソウ科' },
    genera: 'Lysimachia Primula',
  },
  Pteridaceae: {
    names: { en: 'Maidenhair fern family', ko: '봉의꼬리과', ja: 'イノモトソウ科' },
    genera: 'Adiantum',
  },
  Ranunculaceae: {
    names: { en: 'Buttercup family', ko: '미나리아재비과', ja: 'キンポウゲ科' },
    genera: `Aconitum Actaea Adonis Anemone Aquilegia Caltha Clematis Delphinium Ficaria Hepatica
      Pulsatilla Ranunculus Thalictrum`,
  },
  Rosaceae: {
    names: { en: 'Rose family', ko: '장미과', ja: 'バラ科' },
    genera: `Aruncus Crataegus Dryas Filipendula Fragaria Potentilla Prunus Rosa Rubus
      Sanguisorba Sorbus Spiraea`,
  },
  Rubiaceae: {
    names: { en: 'Bedstraw family', ko: '꼭두서니과', ja: 'アカネ科' },
    genera: 'Galium',
  },
  Salicaceae: { names: { en: 'Willow family', ko: '버드나무과', ja: 'ヤナギ科' }, genera: 'Salix' },
  Santalaceae: {
    names: { en: 'Sandalwood family', ko: '단향과', ja: 'ビャクダン科' },
    genera: 'Viscum',
  },
  Sapindaceae: {
    names: { en: 'Soapberry family', ko: '무환자나무과', ja: 'ムクロジ科' },
    genera: 'Acer Aesculus',
  },
  Saxifragaceae: {
    names: { en: 'Saxifrage family', ko: '범의귀과', ja: 'ユキノシタ科' },
    genera: 'Astilbe',
  },
  Scrophulariaceae: {
    names: { en: 'Figwort family', ko: '현삼과', ja: 'ゴマノハグサ科' },
    genera: 'Verbascum',
  },
  Simaroubaceae: {
    names: { en: 'Quassia family', ko: '소태나무과', ja: 'ニガキ科' },
    genera: 'Ailanthus',
  },
  Smilacaceae: {
    names: { en: 'Greenbrier family', ko: '청미래덩굴과', ja: 'サルトリイバラ科' },
    genera: 'Smilax',
  },
  Solanaceae: {
    names: { en: 'Nightshade family', ko: '가지과', ja: 'ナス科' },
    genera: 'Datura Solanum',
  },
  Styracaceae: {
    names: { en: 'Storax family', ko: '때죽나무과', ja: 'エゴノキ科' },
    genera: 'Styrax',
  },
  Taxaceae: { names: { en: 'Yew family', ko: '주목과', ja: 'イチイ科' }, genera: 'Taxus' },
  Theaceae: { names: { en: 'Tea family', ko: '차나무과', ja: 'ツバキ科' }, genera: 'Camellia' },
  Thymelaeaceae: {
    names: { en: 'Daphne family', ko: '팥꽃나무과', ja: 'ジンチョウゲ科' },
    genera: 'Daphne',
  },
  Urticaceae: {
    names: { en: 'Nettle family', ko: '쐐기풀과', ja: 'イラクサ科' },
    genera: 'Urtica',
  },
  Viburnaceae: {
    names: { en: 'Viburnum family', ko: '산분꽃나무과', ja: 'ガマズミ科' },
    genera: 'Sambucus Viburnum',
  },
  Violaceae: { names: { en: 'Violet family', ko: '제비꽃과', ja: 'スミレ科' }, genera: 'Viola' },
  Vitaceae: {
    names: { en: 'Grape family', ko: '포도과', ja: 'ブドウ科' },
    genera: 'Ampelopsis Parthenocissus Vitis',
  },
};

export function findFamilyNames(genus: string): LocalizedNames | undefined {
  return Object.values(FAMILIES).find(({ genera }) => genera.split(/\s+/).includes(genus))?.names;
}
