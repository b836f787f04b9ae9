import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-my-listing',
  imports: [PageHeader],
  template: '<app-page-header heading="My listing" />',
})
export default class MyListingPage {}
