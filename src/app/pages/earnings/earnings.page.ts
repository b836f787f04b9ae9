import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-earnings',
  imports: [PageHeader],
  template: '<app-page-header heading="Earnings" />',
})
export default class EarningsPage {}
