import common from './common';
import ledger from './ledger';
import icons from './icons';
import habits from './habits';
import history from './history';
import block from './block';
import blockList from './blockList';
import importing from './import';
import photo from './photo';
import item from './item';
import diary from './diary';
import reminders from './reminders';
import review from './review';
import directory from './directory';
import studio from './studio';
import settings from './settings';
import backup from './backup';
import draft from './draft';
import recovery from './recovery';

export default {
  ...common,
  ...ledger,
  ...icons,
  ...habits,
  ...history,
  ...block,
  ...blockList,
  ...importing,
  ...photo,
  ...item,
  ...diary,
  ...reminders,
  ...review,
  ...directory,
  ...studio,
  ...settings,
  ...backup,
  ...draft,
  ...recovery,
};
