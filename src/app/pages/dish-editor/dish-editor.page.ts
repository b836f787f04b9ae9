import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-dish-editor',
  imports: [PageHeader],
  template: '<app-page-header heading="Edit dish" />',
})
export default class DishEditorPage {}
