import projectOptions from '../firebase-project.json';
import { App } from '../src/app/App';
import { createProjectSettings } from '../src/core/firebase/firebaseSettings';
import { createBrowserServices } from './createBrowserServices';
import { renderRoot } from './renderRoot';
import { SetupNotice } from './SetupNotice';

if (projectOptions.apiKey && projectOptions.projectId) {
  renderRoot(<App services={createBrowserServices(createProjectSettings(projectOptions))} />);
} else {
  renderRoot(<SetupNotice />);
}
