import { onAuthStateChanged, signOut } from "firebase/auth/web-extension";
import { useEffect, useState, type ReactElement } from "react";

import { parseVideoLink } from "@/core/video/links/parseVideoLink";

import { AddVideoForm } from "./AddVideoForm";
import type { ExtensionServices } from "./ExtensionServices";
import { Notice } from "./Notice";
import { NotVideoCard } from "./NotVideoCard";
import { SignIn } from "./SignIn";
import type { SourcePage } from "./sourcePage";
import { clearStoredState } from "./storedState";
import { Theme } from "./Theme";

type PopupProps = { services: ExtensionServices; page: SourcePage };

export function Popup({ services, page }: PopupProps): ReactElement {
  const { auth, api } = services;
  const [user, setUser] = useState(auth.currentUser);
  const [wasPasswordRemoved, setWasPasswordRemoved] = useState(false);
  const { link, errorCode } = parseVideoLink(page.url);

  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);

  const endSession = (): Promise<void> => {
    clearStoredState();
    setWasPasswordRemoved(false);
    return signOut(auth);
  };

  return (
    <>
      <Theme />
      <h1>Verbena</h1>
      {user ? (
        <>
          {wasPasswordRemoved && (
            <Notice tone="info" title="Your password was removed">
              It was set before this address was confirmed. “Forgot password” in the app sets a new
              one.
            </Notice>
          )}
          {link ? (
            <AddVideoForm api={api} link={link} pageTitle={page.title} />
          ) : (
            <NotVideoCard errorCode={errorCode} />
          )}
          <footer>
            <span className="caption">{user.email}</span>
            <button type="button" className="text" onClick={endSession}>
              Sign out
            </button>
          </footer>
        </>
      ) : (
        <SignIn services={services} onPasswordRemoved={() => setWasPasswordRemoved(true)} />
      )}
    </>
  );
}
