// What a column can hold, which is its role, and the headings that suggest each. Of two columns, the earlier word wins.
import { searchKey } from '../text';

const NOTE = `note, notes, comment, comments, description, details, remarks, memo, annotation, 备注, 備註, 描述, 说明, 内容, 笔记,
  メモ, コメント, 備考, notiz, notizen, kommentar, bemerkung, beschreibung, commentaire, nota, notas, comentario, descripcion,
  descricao, комментарий, заметка, описание, 메모`;
const CURRENCY = 'currency, 货币, 币种, 通貨, wahrung, devise, moneda, moeda, валюта';

const WORDS = {
  times: {
    date: `start date, date started, date, day, 开始日期, 日期, 日付, 開始日, startdatum, datum, date de debut, fecha de inicio,
      fecha, data de inicio, data, дата начала, дата, 날짜`,
    start: `start time, start, time started, started, started at, starts, start at, begin, begins, from, clock in, time in, 开始时间,
      开始, 起始时间, 開始時間, 開始時刻, 開始, startzeit, beginn, anfang, von, heure de debut, debut, hora de inicio, inicio, desde,
      время начала, начало, от, с, 시작, time, 时间, zeit, uhrzeit`,
    endDate: `end date, stop date, date ended, 结束日期, 終了日, enddatum, date de fin, fecha de finalizacion, fecha de fin,
      data final, дата окончания`,
    end: `end time, end, time ended, ended, ended at, ends, end at, stop time, stop, finish, finished, to, until, till, clock out,
      time out, 结束时间, 结束, 結束時間, 結束, 終了時刻, 終了時間, 終了, endzeit, ende, bis, heure de fin, fin, hora de finalizacion,
      hora de fin, hora de termino, fim, hasta, время окончания, окончание, конец, до, по, 종료`,
    span: 'time range, time slot, period, 时间段, 时段, 起止时间, zeitraum',
    duration: `duration, length, time spent, elapsed, hours, minutes, mins, seconds, duration hours, duration minutes,
      duration seconds, 时长, 持续时间, 用时, 耗时, 小时, 分钟, 持續時間, 所要時間, 期間, dauer, stunden, minuten, duree, duracion,
      duracao, длительность, продолжительность`,
    category: `subcategory, sub category, 子类, 子类别, category, 类别, 分类, 類別, カテゴリ, kategorie, categorie, categoria, категория,
      activity type, 活动类别, アクティビティの種類, project, 项目, projekt, projet, proyecto, projeto, проект, activity, activity name,
      事项, 活动, 活動, tatigkeit, aktivitat, activite, actividad, atividade, занятие, активность, 활동, type, 类型, тип, typ, tipo,
      task, 任务, aufgabe, tache, tarea, tarefa, задача, what, event, 事件, title, subject, name`,
    parent: 'parent category, main category, 大类, client, customer, 客户, kunde, cliente, клиент, group, 分组, группа',
    note: NOTE,
    tag: 'tags, tag, labels, 标签, 標籤, タグ, schlagworter, etiquettes, etiquetas, теги, метки',
    person: 'people, person, persons, with, who, 人物, 人员, 和谁, personen, mit, personnes, personas, люди',
    place: 'places, place, location, where, 地点, 位置, 場所, ort, lieu, lugar, место',
    item: 'items, item, gear, equipment, 物品, 装备',
    expense:
      'expense, expenses, spent, cost, amount, price, money, 支出, 花费, 金额, ausgabe, ausgaben, kosten, betrag, расход, сумма',
    income: 'income, earned, earnings, 收入, einnahme, einnahmen, доход',
    currency: CURRENCY,
    emotion: 'emotion, mood, 心情, 情绪',
    metrics: 'metrics, 指标',
    offset: 'utc offset, utc 时差',
  },
  things: {
    name: `name, item, item name, thing, product, product name, article, title, 名称, 物品, 物品名称, 品名, 商品, gegenstand, artikel,
      bezeichnung, nom, nombre, articulo, nome, название`,
    price: `purchase price, price, price paid, paid, cost, bought for, value, amount, 购买价格, 价格, 购入价, 价值, 金额, 価格, kaufpreis,
      preis, prix, precio, preco, цена`,
    purchasedOn: `purchase date, purchased, purchased on, date purchased, date of purchase, bought, bought on, date bought, acquired,
      acquisition date, 购买日期, 购入日期, 获取日期, 购买时间, 購入日, kaufdatum, gekauft, gekauft am, date d achat, fecha de compra,
      дата покупки, date, 日期, datum`,
    warranty: `warranty until, warranty ends, warranty end, warranty end date, warranty expires, warranty expiry, warranty,
      warranty months, warranty years, guarantee, 保修至, 保修截止, 保修到期, 保修期, 保修, garantie bis, garantie, garantia, гарантия`,
    retiredOn: `sold on, sold date, date sold, sale date, sold, retired on, retired, 出售日期, 卖出日期, 退役日期, verkauft am,
      verkaufsdatum, дата продажи`,
    resale:
      'sold for, sold price, sale price, selling price, resale, resale amount, 转卖金额, 出售价格, 卖出价, 转售价, verkauft fur, verkaufspreis, цена продажи',
    reason: 'reason, 原因',
    predecessor: 'replaces, 替换了',
    status: 'status, 状态',
    lifespan: 'lifespan in months, lifespan, expected lifespan, 预期寿命',
    earlierHours: 'hours outside blocks, earlier hours of use, earlier hours, 时间块外的使用时长',
    earlierUses: 'uses outside blocks, earlier uses, 时间块外的使用次数',
    kind: 'kind, category, type, 种类, 类别, 分类, kategorie',
    currency: CURRENCY,
    note: NOTE,
  },
};

/** The roles that can be chosen, for each kind of sheet. */
export const ROLES = { times: Object.keys(WORDS.times), things: Object.keys(WORDS.things) };

/** Several columns can have these. */
export const SHARED_ROLES = ['note', 'tag', 'person', 'place', 'item', 'expense', 'income'];

/** The roles with one column's changed. A column that had the role gives it up, unless several can have it. */
export const withRole = (roles, column, role) =>
  roles.map((held, at) => (at === column ? role : held === role && !SHARED_ROLES.includes(role) ? null : held));

const MAX_HEADING_LENGTH = 200;

/** A heading without its letter case, accents and punctuation. */
export const headingKey = (heading = '') =>
  searchKey(heading.slice(0, MAX_HEADING_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s_.,:*#'"/()[\]-]+/g, ' ')
    .trim();

const withoutBrackets = (heading = '') => heading.replace(/[([（].*|\b(utc|gmt)$/i, '');

const indexWords = (wordsByRole) =>
  new Map(
    Object.entries(wordsByRole).flatMap(([role, words]) =>
      words.split(',').map((word, rank) => [headingKey(word), { role, rank }]),
    ),
  );

const MEANINGS = { times: indexWords(WORDS.times), things: indexWords(WORDS.things) };

/** The { role, rank } that a heading suggests in a kind of sheet, if any. What it has in brackets does not count. */
export const meaningOf = (kind, heading) => MEANINGS[kind].get(headingKey(withoutBrackets(heading)));
