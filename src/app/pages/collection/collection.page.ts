import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-collection',
  imports: [PageHeader],
  template: '<app-page-header heading="My collection" />',
})
export default class CollectionPage {}
