import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-foodies',
  imports: [PageHeader],
  template: '<app-page-header heading="Foodies" />',
})
export default class FoodiesPage {}
