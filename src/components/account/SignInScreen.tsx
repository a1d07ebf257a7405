import { signInWithEmailAndPassword } from "firebase/auth";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { emailSchema, passwordSignInSchema } from "@/core/account/credentials";
import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { HeaderBar } from "@/src/components/ui/HeaderBar";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { EmailField, PasswordField } from "./CredentialFields";
import { useAuthForm } from "./useAuthForm";
import { useCodeRequest } from "./useCodeRequest";
import { Wordmark } from "./Wordmark";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { auth } = useServices();
  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    passwordSignInSchema,
    { email: "", password: "" },
    ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
  );
  const codeRequest = useCodeRequest((email) => navigation.navigate("SignInCode", { email }));

  const requestCode = async (): Promise<void> => {
    form.clearErrors("password");
    const isEmailValid = await form.trigger("email", { shouldFocus: true });
    if (isEmailValid) codeRequest.mutate(emailSchema.parse(form.getValues("email")));
  };

  const navigateWithEmail = (routeName: "CreateAccount" | "ForgotPassword"): void => {
    const email = form.getValues("email");
    navigation.navigate(routeName, email ? { email } : undefined);
  };

  return (
    <Screen background="card">
      <HeaderBar />
      <ScrollContent contentContainerStyle={styles.content}>
        <Wordmark caption="Talk, read and watch in a new language." />
        <OfflineBanner message="Signing in needs a connection." />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
        <ErrorBanner error={formError ?? codeRequest.error} />
        <Button
          label="Sign in"
          isLoading={isSubmitting}
          onPress={submitForm}
          style={styles.submitButton}
        />
        <Button
          label="Email me a code"
          variant="secondary"
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
        <View style={styles.links}>
          <Button
            label="Create account"
            variant="text"
            onPress={() => navigateWithEmail("CreateAccount")}
          />
          <Button
            label="Forgot password"
            variant="text"
            onPress={() => navigateWithEmail("ForgotPassword")}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: 28,
  },
  submitButton: { marginTop: 4 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});
