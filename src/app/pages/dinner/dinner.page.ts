import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-dinner',
  imports: [PageHeader],
  template: '<app-page-header heading="Dinner" />',
})
export default class DinnerPage {}
