export { importMasterData } from './importMasterData';
export { inviteUser } from './inviteUser';
export { updateUser } from './updateUser';
