import { createBrowserCapabilities } from './browserCapabilities';
import { mountApp } from './mountApp';

void createBrowserCapabilities().then(mountApp);
