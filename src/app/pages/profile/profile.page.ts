import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-profile',
  imports: [PageHeader],
  template: '<app-page-header heading="Profile" />',
})
export default class ProfilePage {}
