import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-settings',
  imports: [PageHeader],
  template: '<app-page-header heading="Settings" />',
})
export default class SettingsPage {}
