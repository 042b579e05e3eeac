import { searchKey } from './text';

/** The icons on offer, by their Ionicons name without `-outline`, each with the words that suggest it. */
const WORDS_OF = {
  pricetag: '',
  briefcase: 'work working job office business client clients freelance 工作 上班 加班 客户',
  laptop: 'computer laptop project projects 电脑 项目',
  'code-slash': 'code coding programming development dev 编程 代码 开发',
  easel: 'meeting meetings standup presentation conference teaching 会议 开会',
  mail: 'email emails mail inbox 邮件',
  call: 'call calls 电话',
  'document-text': 'admin paperwork planning 行政 计划',
  create: 'writing write journal diary blog 写作 日记',
  school: 'study studying school class classes lecture homework learning course university 学习 上课 作业',
  book: 'reading read book books 阅读 读书 看书',
  language: 'language languages english spanish french german chinese japanese 英语 外语 日语',
  moon: 'sleep sleeping night 睡',
  bed: 'nap bed 午休 小憩',
  alarm: 'morning ready routine 起床',
  water: 'shower bath hygiene washing swim swimming 洗漱 洗澡 游泳',
  egg: 'breakfast brunch 早餐 早饭',
  'fast-food': 'lunch snack 午餐 午饭',
  restaurant: 'dinner supper meal meals food eat eating 晚餐 晚饭 吃饭 用餐',
  flame: 'cooking cook baking 做饭 烹饪',
  cafe: 'coffee tea break cafe pause 咖啡 茶',
  wine: 'party drinks bar pub 聚会 酒',
  barbell: 'exercise gym workout training sport sports fitness 运动 健身 锻炼',
  walk: 'walk walking run running jogging 散步 跑步',
  bicycle: 'bike bicycle cycling 骑 自行车',
  football: 'football soccer basketball tennis 球',
  body: 'yoga stretching meditation 瑜伽 冥想',
  medkit: 'health doctor dentist therapy sick 看病 医 健康',
  bus: 'commute commuting transport transit bus 通勤 交通 公交',
  car: 'car drive driving 开车',
  train: 'train subway metro 地铁 火车',
  airplane: 'travel travelling traveling trip flight holiday vacation 旅 出差',
  home: 'home house chores housework cleaning household 家务 打扫',
  shirt: 'laundry clothes 洗衣',
  cart: 'shopping groceries errands 购物 买',
  construct: 'repair repairs diy maintenance 维修',
  wallet: 'money finance finances bills taxes 理财 记账',
  heart: 'family partner date volunteering 家人 家庭 约会',
  people: 'friends friend social socialising socializing 朋友 社交',
  happy: 'kids children baby childcare parenting 孩子 娃',
  chatbubbles: 'chat messages talk 聊天',
  paw: 'pet pets dog cat 宠物 狗 猫',
  leaf: 'rest relax relaxing leisure 休息 放松 休闲',
  flower: 'garden gardening 园艺',
  'trail-sign': 'outdoors hiking hike nature 户外 徒步 爬山',
  sunny: 'weekend 周末',
  tv: 'tv television series video videos youtube entertainment 电视 剧 视频 娱乐',
  film: 'film films movie movies cinema 电影',
  'game-controller': 'game games gaming 游戏',
  'musical-notes': 'music guitar piano singing choir 音乐 琴 吉他',
  headset: 'podcast podcasts audiobook 播客',
  'phone-portrait': 'phone scrolling 手机',
  globe: 'internet browsing web news 上网 新闻',
  'color-palette': 'art drawing painting design hobby hobbies 画 设计 爱好',
  camera: 'photo photos photography 摄影',
  bulb: 'research thinking ideas 研究 思考',
  gift: 'birthday gifts 生日',
  hourglass: 'waiting 等',
  flag: '',
  star: '',
};

export const CATEGORY_ICONS = Object.keys(WORDS_OF);

const ICON_OF = new Map(CATEGORY_ICONS.flatMap((icon) => WORDS_OF[icon].split(' ').map((word) => [word, icon])));
// Chinese sets no blanks between its words, so those are found anywhere in a name.
const CHINESE_WORDS = [...ICON_OF.keys()].filter((word) => /[\u4e00-\u9fff]/.test(word));
const WORD = new RegExp(`[a-z]+|${CHINESE_WORDS.join('|')}`, 'g');

/** The icon of a name's last known word, which in both languages says most: "Client meeting" is a meeting. */
export function suggestIcon(name) {
  const word = searchKey(name)
    .match(WORD)
    ?.findLast((candidate) => ICON_OF.has(candidate));
  return ICON_OF.get(word) ?? null;
}

/** The icon that was chosen; failing that, what the name suggests, then the parent's. */
export const iconToShow = ({ icon, name }, parent) =>
  (CATEGORY_ICONS.includes(icon) ? icon : suggestIcon(name)) ?? parent?.shownIcon ?? CATEGORY_ICONS[0];

/** The icon to store for a draft. A new name that suggests none keeps the old name's. */
export const iconToKeep = ({ icon, name }, stored) =>
  icon ?? (stored?.name && !suggestIcon(name) ? suggestIcon(stored.name) : null);
