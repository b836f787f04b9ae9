import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-welcome',
  imports: [PageHeader],
  template: '<app-page-header heading="Welcome" />',
})
export default class WelcomePage {}
