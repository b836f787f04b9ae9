import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-delete-account',
  imports: [PageHeader],
  template: '<app-page-header heading="Delete account" />',
})
export default class DeleteAccountPage {}
