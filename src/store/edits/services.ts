import { type Edit, withItem, withoutItem } from "./edit";
import { findById } from "../../model/lookup";
import { timestamp } from "../../model/records";
import type { Collaborator, Project } from "../../model/types";

/** A new person joins the end of the team, switched on. */
export function saveCollaborator(details: Omit<Collaborator, "active" | "order">): Edit {
  return (data) => {
    const lastOrder = Math.max(-1, ...data.collaborators.map((person) => person.order));
    const { active = true, order = lastOrder + 1 } = findById(data.collaborators, details.id) ?? {};
    return { ...data, collaborators: withItem(data.collaborators, { ...details, active, order }) };
  };
}

function changeTeam(change: (person: Collaborator) => Collaborator): Edit {
  return (data) => ({ ...data, collaborators: data.collaborators.map(change) });
}

export function setCollaboratorActive(id: string, active: boolean): Edit {
  return changeTeam((person) => (person.id === id ? { ...person, active } : person));
}

export function reorderCollaborators(ids: readonly string[]): Edit {
  return changeTeam((person) => ({ ...person, order: ids.indexOf(person.id) }));
}

/** Removes only this person's hours: any other id stays, known or not. */
export function deleteCollaborator(id: string): Edit {
  return (data) => ({
    ...data,
    collaborators: withoutItem(data.collaborators, id),
    projects: data.projects.map((project) => ({
      ...project,
      hours: project.hours.filter((entry) => entry.collaboratorId !== id),
    })),
  });
}

export function saveProject(details: Omit<Project, "createdAt">): Edit {
  return (data) => {
    const createdAt = findById(data.projects, details.id)?.createdAt ?? timestamp();
    return { ...data, projects: withItem(data.projects, { ...details, createdAt }) };
  };
}

export function deleteProject(id: string): Edit {
  return (data) => ({ ...data, projects: withoutItem(data.projects, id) });
}
