// What sort of thing an item is. An item's `kind` is a key here, or null.
import { searchKey } from './text';

/** Each kind's icon, and the `words` in a name that suggest it, in both of the app's languages. */
const KINDS = {
  electronics: {
    icon: 'laptop-outline',
    words: `electronics laptop computer macbook thinkpad phone iphone smartphone tablet ipad kindle camera lens headphones
      earbuds speaker monitor keyboard printer projector tv television 电子 电脑 手机 平板 相机 耳机 音箱 显示器 电视`,
  },
  appliance: {
    icon: 'flash-outline',
    words: `appliance washer washing dryer dishwasher fridge freezer oven microwave vacuum heater
      家电 洗衣机 烘干机 冰箱 空调 吸尘器 微波炉 烤箱`,
  },
  furniture: {
    icon: 'bed-outline',
    words: 'furniture bed mattress sofa chair desk table shelf wardrobe lamp rug 家具 床 床垫 沙发 椅 桌 柜 灯',
  },
  kitchen: {
    icon: 'restaurant-outline',
    words: 'kitchen pan pot knife kettle mixer blender toaster espresso coffee 厨 锅 刀 壶 咖啡机',
  },
  clothing: {
    icon: 'shirt-outline',
    words:
      'clothing clothes coat jacket shirt dress jeans trousers suit sweater shoes boots bag 衣 外套 衫 裤 裙 鞋 靴 包',
  },
  bicycle: { icon: 'bicycle-outline', words: 'bike bicycle ebike helmet 自行车 单车 公路车 山地车 头盔' },
  vehicle: { icon: 'car-outline', words: 'vehicle car van motorbike motorcycle scooter 汽车 摩托 电动车' },
  sport: {
    icon: 'barbell-outline',
    words: 'sport racket ski skates treadmill dumbbell weights yoga 运动 球拍 跑步机 哑铃 瑜伽',
  },
  outdoors: { icon: 'bonfire-outline', words: 'outdoors tent backpack kayak binoculars camping 户外 帐篷 背包 睡袋' },
  tools: { icon: 'hammer-outline', words: 'tool drill saw hammer sander mower ladder sewing 工具 电钻 锯 缝纫机' },
  music: { icon: 'musical-notes-outline', words: 'music guitar piano violin drum flute ukulele 乐器 吉他 琴' },
  books: { icon: 'book-outline', words: 'book dictionary atlas 书 词典' },
  games: { icon: 'game-controller-outline', words: 'game toy console playstation xbox nintendo lego 游戏 玩具 乐高' },
};

export const ITEM_KINDS = Object.keys(KINDS);

export const kindIcon = (kind) => KINDS[kind]?.icon ?? 'cube-outline';

const KIND_OF_WORD = new Map(ITEM_KINDS.flatMap((kind) => KINDS[kind].words.split(/\s+/).map((word) => [word, kind])));

// Chinese has no spaces between its words. The longest is tried first, so that 洗衣机 is not taken for 衣.
const anyWord = [...KIND_OF_WORD.keys()]
  .sort((a, b) => b.length - a.length)
  .map((word) => (/\w/.test(word) ? `\\b${word}(?=s?\\b)` : word));
const ANY_WORD = new RegExp(anyWord.join('|'), 'g');

/** The kind that a name suggests, or null. The last telling word decides: a coffee table is furniture. */
export const suggestKind = (name) => KIND_OF_WORD.get(searchKey(name).match(ANY_WORD)?.at(-1)) ?? null;
