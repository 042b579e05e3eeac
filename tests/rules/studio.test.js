import { updateRecord } from '../../src/db/rows';
import { nearestKnownIndex } from '../../src/domain/metricSeries';
import { periodAround, splitPeriod } from '../../src/domain/periods';
import { redoSteps, undoSteps } from '../../src/services/history';
import { splitBlock } from '../../src/services/ledgerEdits';
import { deleteMetric, loadMetricBlockCount, loadMetricCharts, saveMetricDef } from '../../src/services/metrics';
import * as reflections from '../../src/services/reflections';
import * as todos from '../../src/services/todos';
import { openDraft } from '../support/blockDraft';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger, env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

async function readAllPages(service) {
  const rows = [];
  let page = { next: null };
  do {
    page = await service(env, page.next);
    rows.push(...page.rows);
  } while (page.next);
  return rows;
}

describe('todos', () => {
  const addTodo = async (fields) =>
    (await todos.saveTodo(env, { title: 'Report', categoryId: ledger.category.Work, ...fields })).id;

  test('Start now ends the live block, and Undo and Redo take the status along', async () => {
    await ledger.addBlock('Rest', '17:00', null);
    const id = await addTodo();
    const before = dumpTables(ledger.handle);
    const step = await todos.startTodo(env, { id });
    expect(await ledger.outline()).toEqual(['Rest 17:00-18:00', 'Work 18:00-live']);
    expect((await ledger.blocks())[1].todoId).toBe(id);
    await undoSteps(env, step.stepId);
    expect(dumpTables(ledger.handle)).toEqual(before);
    await redoSteps(env, step.stepId);
    expect(await todos.loadUnfinishedTodos(env)).toMatchObject([{ status: 'in_progress' }]);

    await todos.deleteTodo(env, id);
    expect(await ledger.blocks()).toMatchObject([{}, { endSec: null, todoId: null }]);
  });

  test('one with no category, or an archived one, starts only in a category given', async () => {
    const ids = [await addTodo({ categoryId: null }), await addTodo()];
    await env.db.write((sql) => updateRecord(sql, 'categories', ledger.category.Work, { isArchived: 1 }));
    for (const id of ids)
      await expect(todos.startTodo(env, { id })).rejects.toMatchObject(refusal('todo.errors.needsCategory'));
    await todos.startTodo(env, { id: ids[0], categoryId: ledger.category.Chores });
    expect(await ledger.outline()).toEqual(['Chores 18:00-live']);
    expect((await todos.loadUnfinishedTodos(env))[0]).toMatchObject({ id: ids[0], categoryId: ledger.category.Chores });
  });

  const split = (name) => (block) =>
    splitBlock(env, { blockId: block.id, atSec: at('18:30'), categoryId: ledger.category[name] });
  const save = async (block, changes) => (await openDraft(ledger, block)).save(changes);

  test.each([
    ['split into Sleep', split('Sleep'), [true, false]],
    ['split', split('Work'), [true, true]],
    ['changed into Sleep', (block) => save(block, { categoryId: ledger.category.Sleep }), [false]],
    ['given a note', (block) => save(block, { note: 'Half done' }), [true]],
  ])('of its live block, once %s, the parts that are the todo are known', async (_, edit, expected) => {
    const id = await addTodo();
    const { after } = await todos.startTodo(env, { id });
    ledger.setNow('19:00');
    await edit(after[0]);
    expect((await ledger.blocks()).map((block) => block.todoId === id)).toEqual(expected);
  });

  test('one that was started is in progress again when reopened', async () => {
    const id = await addTodo();
    await todos.startTodo(env, { id });
    await todos.finishTodo(env, id);
    await todos.reopenTodo(env, id);
    expect(await todos.loadUnfinishedTodos(env)).toMatchObject([{ status: 'in_progress', doneSec: null }]);
  });

  test('those in progress come first, then by due date', async () => {
    await addTodo({ title: 'Some day' });
    await addTodo({ title: 'Later', due: '2026-07-01' });
    await addTodo({ title: 'Overdue', due: '2026-01-01' });
    await todos.startTodo(env, { id: await addTodo({ title: 'Begun' }) });
    const titles = (await todos.loadUnfinishedTodos(env)).map((todo) => todo.title);
    expect(titles).toEqual(['Begun', 'Overdue', 'Later', 'Some day']);
  });

  test('done ones are paged without loss, and can be reopened', async () => {
    const ids = [];
    for (let count = 0; count < 65; count++) {
      ids.unshift(await addTodo());
      await todos.finishTodo(env, ids[0]);
    }
    expect(await readAllPages(todos.loadDoneTodoPage)).toMatchObject(ids.map((id) => ({ id, doneSec: at('18:00') })));
    await todos.reopenTodo(env, ids[0]);
    expect(await todos.loadUnfinishedTodos(env)).toMatchObject([{ id: ids[0], status: 'open', doneSec: null }]);
  });

  test('a title has 1 to 200 characters, and a due date is a date', async () => {
    await addTodo({ title: '👩‍👩‍👧'.repeat(200) });
    await expect(addTodo({ title: 'x'.repeat(201) })).rejects.toMatchObject(
      refusal('errors.tooLong', { field: 'title' }),
    );
    await expect(addTodo({ title: ' ', due: '2026-02-30' })).rejects.toMatchObject({
      byField: { title: refusal('todo.errors.titleRequired'), due: refusal('errors.dateInvalid') },
    });
  });
});

describe('metrics', () => {
  const addMetric = (aggregate) => saveMetricDef(env, { name: aggregate, unit: '', type: 'number', aggregate });

  test('each aggregate is taken over the values themselves, and a day with none is not 0', async () => {
    const ids = [await addMetric('avg'), await addMetric('last'), await addMetric('sum')].map((metric) => metric.id);
    const record = (start, end, ...values) =>
      ledger.addBlock('Rest', start, end, {
        metrics: ids.flatMap((metricId) => values.map((value) => ({ metricId, value }))),
      });
    await record('09:00', '10:00', -8);
    await record('2026-06-08 23:00', '2026-06-09 01:00', -0.3);
    await record('2026-06-08 08:00', '2026-06-08 09:00', 0.1, 0.2);
    await record('2026-06-07 23:00', '2026-06-08 01:00', 100);
    const rest = [null, -8, null, null, null, null];
    expect(await loadMetricCharts(env, periodAround(TODAY, 'week', 1))).toMatchObject([
      { overall: -2, points: [0, ...rest] },
      { overall: -8, points: [-0.3, ...rest] },
      { overall: -8, points: [0, ...rest] },
    ]);

    expect(await loadMetricBlockCount(env, ids[0])).toBe(4);
    await deleteMetric(env, ids[0]);
    expect((await ledger.blocks()).map((block) => block.metrics.length)).toEqual([2, 4, 2, 2]);
  });

  test('a tap on a chart finds the nearest value, and 0 is one', () => {
    expect([0, 0.45, 0.55, 1].map((place) => nearestKnownIndex([null, 0, null, 4, null], place))).toEqual([1, 1, 3, 3]);
  });

  test('a quarter’s weeks are cut at its edges', () => {
    const weeks = splitPeriod(periodAround(TODAY, 'quarter'), 'week', 1);
    expect(weeks).toHaveLength(14);
    expect([weeks[0], weeks.at(-1)]).toMatchObject([
      { first: '2026-04-01', last: '2026-04-05' },
      { first: '2026-06-29', last: '2026-06-30' },
    ]);
  });
});

describe('templates and reflections', () => {
  const origin = { templateName: 'Evening', prompts: ['Best?', 'Worst?'] };
  const addTemplate = (fields) =>
    reflections.saveTemplate(env, { name: 'Evening', lines: ' Best? \r\n\nWorst?\n', ...fields });
  const reflect = (fields) =>
    reflections.saveReflection(env, {
      ...origin,
      templateId: 'deleted',
      date: TODAY,
      answers: ['', 'Rain'],
      ...fields,
    });

  test('GROW, PDCA and KISS are built in, and stay', async () => {
    await addTemplate();
    const templates = await reflections.loadTemplates(env);
    expect(templates).toMatchObject([
      { name: 'GROW' },
      { name: 'PDCA' },
      { name: 'KISS' },
      { prompts: origin.prompts },
    ]);
    const builtIn = refusal('template.errors.builtIn');
    await expect(reflections.deleteTemplate(env, templates[0].id)).rejects.toMatchObject(builtIn);
    await expect(addTemplate({ id: templates[0].id })).rejects.toMatchObject(builtIn);
  });

  test('changing or deleting a template leaves old answers under their own prompts', async () => {
    const { id: templateId } = await addTemplate();
    const { id } = await reflect({ templateId });
    await addTemplate({ id: templateId, name: 'Night', lines: 'Worst?\nNew?\nBest?' });
    await reflections.saveReflection(env, {
      ...(await reflections.loadReflection(env, id)),
      answers: ['Sun', 'Rain'],
    });
    await reflections.deleteTemplate(env, templateId);
    expect(await reflections.loadDayReflections(env, TODAY)).toMatchObject([{ ...origin, answers: ['Sun', 'Rain'] }]);
  });

  test('reflections are paged newest first', async () => {
    const ids = [];
    for (let count = 0; count < 35; count++) ids.unshift((await reflect()).id);
    ids.push((await reflect({ date: '2026-01-01' })).id);
    expect((await readAllPages(reflections.loadReflectionPage)).map((row) => row.id)).toEqual(ids);
  });

  test.each([
    [addTemplate, { name: 'grow ' }, 'name', 'errors.nameTaken'],
    [addTemplate, { lines: ' \n ' }, 'lines', 'template.errors.noPrompts'],
    [addTemplate, { lines: 'Why?\n'.repeat(31) }, 'lines', 'template.errors.tooMany'],
    [addTemplate, { lines: 'x'.repeat(201) }, 'lines', 'template.errors.promptTooLong'],
    [reflect, { answers: [' ', ''] }, null, 'reflection.errors.noAnswers'],
    [reflect, { answers: ['', 'x'.repeat(5001)] }, 'answers.1', 'errors.tooLong'],
    [reflect, { date: '2026-06-11' }, 'date', 'errors.dateInFuture'],
  ])('bad input %# is refused with its cause', async (save, fields, field, code) => {
    await expect(save(fields)).rejects.toMatchObject(refusal(code, { field }));
  });
});
