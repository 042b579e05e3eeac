import { router } from 'expo-router';
import { mustExist } from '../../domain/refusal';
import { dateAt } from '../../domain/zones';
import { callService } from '../../hooks/data';
import { loadListing } from '../../services/directory';
import { loadDraftedRecord } from '../../services/drafts';
import { chooseDay } from '../../store/selectedDay';
import { useTicker } from '../../store/ticker';
import { editBudget } from '../budget/BudgetSheet';
import { currentUsualDraft } from '../catchUp/usualDraft';
import { editCategory, startCategory } from '../category/CategorySheet';
import { editNamed } from '../directory/NamedSheet';
import { addTag, editTag } from '../directory/TagSheets';
import { editRetirement } from '../item/Retirement';
import { editPlan } from '../item/UpkeepPlans';
import { editUpkeep } from '../item/UpkeepSheet';
import { editNote } from '../live/quickSheets';
import { editMetric } from '../metric/MetricSheet';
import { editTemplate } from '../reflection/TemplateSheet';
import { editOwnerName } from '../settings/OwnerCard';
import { editTodo } from '../todo/TodoSheet';

/** The row with the `id`, or nothing if there is no id. It is refused if that has been deleted. */
const find = async (table, id) => id && mustExist(await callService(loadDraftedRecord, table, id));

const PAGES = {
  async block({ id }) {
    await find('blocks', id);
    router.navigate(`/block/${id}`);
  },
  note: async ({ id }) => editNote(await find('blocks', id)),
  usual() {
    const { startSec } = currentUsualDraft().span;
    chooseDay(dateAt(startSec, useTicker.getState().zone), startSec);
  },
  async item(params) {
    await find('items', params.id);
    router.navigate({ pathname: '/item/form', params });
  },
  async reflection(params) {
    await Promise.all([find('reflections', params.id), find('templates', params.templateId)]);
    router.navigate({ pathname: '/studio/reflection', params });
  },
  addendum({ date }) {
    chooseDay(date);
    router.navigate('/diary');
  },
};

export const DRAFT_SHEETS = {
  upkeep: async ({ itemId, id }) => editUpkeep(await find('items', itemId), await find('money_entries', id)),
  plan: async ({ itemId, id }) => editPlan(await find('items', itemId), await find('upkeep_plans', id)),
  retirement: async ({ itemId }) => editRetirement(await find('items', itemId)),
  todo: async ({ id }) => editTodo(await find('todos', id)),
  budget: async ({ id }) => editBudget(await find('budgets', id)),
  metric: async ({ id }) => editMetric(await find('metric_defs', id)),
  template: async ({ id }) => editTemplate(await find('templates', id)),
  category: async ({ id, name }) => (id ? editCategory(await find('categories', id)) : startCategory(name)),
  person: async ({ id }) => editNamed({ ...(await find('people', id)), kind: 'person' }),
  place: async ({ id }) => editNamed({ ...(await find('places', id)), kind: 'place' }),
  tag: async ({ id }) => (id ? editTag(mustExist(await callService(loadListing, 'tag', id))) : addTag()),
  owner: () => editOwnerName(),
};

/** How the form of each kind of draft is opened, from the rest of its subject. */
export const DRAFT_FORMS = { ...PAGES, ...DRAFT_SHEETS };
