import { accountTasks } from './accounts';
import { alertTasks } from './alerts';
import { imageTasks } from './images';
import { maintenanceTasks } from './maintenance';
import { mediaTasks } from './media';
import { recapTasks } from './recaps';
import { taggingTasks } from './tagging';

const taskGroups = [
  accountTasks,
  alertTasks,
  imageTasks,
  maintenanceTasks,
  mediaTasks,
  recapTasks,
  taggingTasks,
];

export const jobHandlers = taskGroups.flatMap((group) => group.jobHandlers);
export const sweeps = taskGroups.flatMap((group) => group.sweeps);
