import { namesIn, type SampleWording } from './types';

export default {
  currency: 'JPY',
  relationships: {
    family: '家族',
    relatives: '親戚',
    friends: '友人',
    colleagues: '職場',
    neighbours: 'ご近所',
  },
  organizations: { company: 'みなとデザイン', university: '青葉大学' },
  shops: {
    department: '駅前百貨店',
    florist: '花のアトリエ',
    bakery: 'パティスリー森',
    bookshop: '月見書房',
  },
  cast: {
    mother: ['お母さん', 'おかあさん'],
    father: ['お父さん', 'おとうさん'],
    sister: ['中村 美咲', 'なかむら みさき'],
    grandmother: ['おばあちゃん'],
    nephew: ['中村 陽翔', 'なかむら はると'],
    uncle: ['山本 茂', 'やまもと しげる'],
    bestFriend: ['佐藤 花子', 'さとう はなこ'],
    classmate: ['鈴木 健', 'すずき けん'],
    traveller: ['高橋 大輔', 'たかはし だいすけ'],
    teacher: ['小林 和子', 'こばやし かずこ'],
    manager: ['田中 誠', 'たなか まこと'],
    colleague: ['伊藤 彩', 'いとう あや'],
    classmatesNamesake: ['鈴木 健', 'すずき たけし'],
    neighbour: ['渡辺 幸子', 'わたなべ さちこ'],
  },
  things: {
    book: ['山の写真集', '登山ガイド', 'サイン本'],
    bouquet: ['バラの花束', '季節のブーケ'],
    cake: ['いちごのケーキ', 'バースデーケーキ'],
    cups: ['ペアカップ', 'コーヒーカップ'],
    fruit: ['果物の盛り合わせ', 'メロンとぶどう'],
    scarf: ['ウールのマフラー', '手編みのマフラー'],
    tea: ['ティーセット', '青いティーポット'],
    toy: ['くまのぬいぐるみ', 'テディベア'],
    wine: ['赤ワイン', 'ボルドーワイン'],
  },
  prices: ['2750', '3300', '3850', '4400', '5000', '5500', '8800'],
  cash: {
    wedding: ['ご祝儀', '30000', '30000', '50000'],
    baby: ['出産祝い', '10000', '5000'],
    newYear: ['お年玉', '3000', '5000'],
    condolence: ['御香典', '5000', '10000'],
  },
  notes: {
    given: [
      'とても喜んでくれた。来年の参考に。',
      '手書きのカードを添えた。',
      '食事会のときに手渡し。',
    ],
    received: ['すてきな手紙つき。', 'サプライズでびっくり！', '週末にわざわざ届けてくれた。'],
    person: ['紅茶と青い小物が好き。ナッツアレルギーあり。', '趣味は山歩き。ワインは赤が好み。'],
  },
  familyNames: namesIn(`佐藤/さとう 鈴木/すずき 高橋/たかはし 田中/たなか 伊藤/いとう 渡辺/わたなべ
    山本/やまもと 中村/なかむら 小林/こばやし 加藤/かとう 吉田/よしだ 山田/やまだ 佐々木/ささき
    山口/やまぐち 松本/まつもと 井上/いのうえ 木村/きむら 林/はやし 清水/しみず 森/もり`),
  givenNames: namesIn(`翔太/しょうた 美咲/みさき 健一/けんいち 陽子/ようこ 大輔/だいすけ 愛/あい
    直樹/なおき 恵/めぐみ 蓮/れん 結衣/ゆい 浩/ひろし さくら/さくら 拓也/たくや 真由美/まゆみ
    誠/まこと 葵/あおい 隆/たかし エリカ/えりか 悠真/ゆうま 千尋/ちひろ`),
  fullName: (family, given) => `${family} ${given}`,
} satisfies SampleWording;
