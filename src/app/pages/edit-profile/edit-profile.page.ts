import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-edit-profile',
  imports: [PageHeader],
  template: '<app-page-header heading="Edit profile" />',
})
export default class EditProfilePage {}
