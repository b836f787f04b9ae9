import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-messages',
  imports: [PageHeader],
  template: '<app-page-header heading="Messages" />',
})
export default class MessagesPage {}
