import { createContext } from "react";

export interface FormPlace {
  /** Starts the key under which a form's unsaved changes are kept. */
  scope: string;
  /** Set beside a list, whose open record the form is. */
  close?: () => void;
}

export const FormPlaceContext = createContext<FormPlace>({ scope: "" });
