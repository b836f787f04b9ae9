import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-profile-setup',
  imports: [PageHeader],
  template: '<app-page-header heading="Your profile" />',
})
export default class ProfileSetupPage {}
