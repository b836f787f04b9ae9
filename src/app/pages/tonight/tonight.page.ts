import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-tonight',
  imports: [PageHeader],
  template: '<app-page-header heading="Tonight" />',
})
export default class TonightPage {}
