export { writeBackup } from './backup';
export { restoreBackup } from './restore';
export { startUpkeep } from './upkeep';
