import type { ApplicationConfig } from '@angular/core';

export const socialPorts: ApplicationConfig['providers'] = [];
