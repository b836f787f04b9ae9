import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-blocked',
  imports: [PageHeader],
  template: '<app-page-header heading="Blocked people" />',
})
export default class BlockedPage {}
