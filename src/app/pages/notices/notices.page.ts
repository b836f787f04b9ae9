import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-notices',
  imports: [PageHeader],
  template: '<app-page-header heading="Notices" />',
})
export default class NoticesPage {}
