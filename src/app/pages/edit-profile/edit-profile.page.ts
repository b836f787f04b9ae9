import { Component, inject, signal } from '@angular/core';
import { form, validateStandardSchema } from '@angular/forms/signals';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { NavController } from '@ionic/angular/nav-controller';
import { profileInput } from '#domain/api/me';
import { TEXT_LIMITS } from '#domain/limits';
import { links } from '#domain/links';
import { submitForm } from '../../common/submit-form';
import { PageHeader } from '../../components/page-header';
import { PhotoPicker } from '../../components/photo-picker';
import { TextField } from '../../components/text-field';
import { Account } from '../../services/account';
import { keepDraft } from '../../services/draft';
import { Session } from '../../services/session';

@Component({
  selector: 'app-edit-profile',
  imports: [IonContent, IonFooter, PageHeader, PhotoPicker, TextField],
  templateUrl: './edit-profile.page.html',
})
export default class EditProfilePage {
  readonly #account = inject(Account);
  readonly #navigation = inject(NavController);
  readonly #me = inject(Session).user();
  readonly #values = signal({
    displayName: this.#me?.displayName ?? '',
    bio: this.#me?.bio ?? '',
    photoUrls: this.#me?.photoUrl ? [this.#me.photoUrl] : [],
  });

  protected readonly limits = TEXT_LIMITS;
  protected readonly myProfile = links.profile(inject(Session).userId());
  protected readonly draft = keepDraft(() => 'profile', this.#values);
  protected readonly isUploading = signal(false);
  protected readonly failure = signal<string | undefined>(undefined);
  protected readonly profile = form(this.#values, (path) =>
    validateStandardSchema(path, profileInput.pick({ displayName: true, bio: true })),
  );

  protected async save(): Promise<void> {
    if (this.isUploading()) return;
    const failure = await submitForm(this.profile, async ({ displayName, bio, photoUrls }) => {
      await this.#account.change({ displayName, bio: bio || null, photoUrl: photoUrls[0] ?? null });
      await this.draft.clear();
      await this.#navigation.navigateBack(this.myProfile);
    });
    this.failure.set(failure);
  }
}
